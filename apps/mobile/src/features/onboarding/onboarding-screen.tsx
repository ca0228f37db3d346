import { acceptInvitationEndpoint } from '@baby-tracker/domain';
import { useIsMutating } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FirstBabyScreen } from './first-baby-screen';
import { InvitationScreen } from './invitation-screen';
import { RestoreScreen } from './restore-screen';
import { listBabies } from '../../database/record-queries';
import { LAST_SYNCED_AT } from '../../sync/sync-logs';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { useLocalValue } from '../account/use-local-value';
import { findOpenInvitation, useFamily } from '../caregivers/use-family';

/** Decides what a parent without a baby on this phone sees. */
export function OnboardingScreen(): ReactNode {
  const { profile, store, sync } = useAccount();
  const hasSynced = useLocalValue(LAST_SYNCED_AT)[0] !== null;
  const isPulling = useStore(sync.status, ({ pullProgress }) => pullProgress !== null);
  const family = useFamily();
  const invitation = findOpenInvitation(family.data);
  // Accepting an invitation is pending until the shared log has been pulled.
  const isJoiningLog = useIsMutating({ mutationKey: [acceptInvitationEndpoint.path] }) > 0;
  // The two facts are read together, so a count from before the sync never leads to Add Baby.
  const state = useLocalQuery(['onboarding', hasSynced], async () => ({
    hasSynced,
    hasBaby: (await listBabies(store.reader)).length > 0,
  }));

  if (profile.role === 'consultant') {
    return <Redirect href="/queue" />;
  }
  if (state?.hasBaby && (state.hasSynced || !isPulling)) {
    return <Redirect href="/" />;
  }
  if (!state?.hasSynced || !family.isFetched) {
    return <RestoreScreen />;
  }
  if (invitation !== undefined) {
    return <InvitationScreen invitation={invitation} />;
  }
  return isJoiningLog ? <RestoreScreen /> : <FirstBabyScreen />;
}
