import { HOUR_MS, type Call } from '@baby-tracker/domain';
import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import * as v from 'valibot';

import { getCallPhase } from './call-phase';
import { useHelpline } from './use-helpline';
import type { LocalValue } from '../../database/local-value';
import { playSuccessHaptic } from '../../ui/haptics';
import { useAccount } from '../account/use-account';
import { KeepAwake } from '../call/keep-awake';
import { openCall } from '../call/open-call';
import { useCallAssignment } from '../call/use-call-assignment';

/** A call that closed longer ago than this does not interrupt the parent. */
const MAX_OUTCOME_AGE_MS = HOUR_MS;

const SHOWN_OUTCOME_CALL_ID: LocalValue<string> = {
  key: 'shownOutcomeCallId',
  schema: v.string(),
  defaultValue: '',
};

/** Navigating into a group from a screen above it would mount that group's layout a second time. */
function useIsInGroup(groupName: '(account)' | '(parent)'): boolean {
  const segments: string[] = useSegments();
  return segments.includes(groupName);
}

/** Opens the call once for each acceptance and launch, and the queue after a failed join. */
function useOpenAcceptedCall({ id, status, startedAt }: Call): void {
  const pathname = usePathname();
  const isInAccountGroup = useIsInGroup('(account)');
  const isInParentGroup = useIsInGroup('(parent)');
  const openedStartTimeRef = useRef<number | null>(null);

  useEffect(() => {
    if (status !== 'active' || openedStartTimeRef.current === startedAt) {
      return;
    }
    if (pathname === '/call') {
      openedStartTimeRef.current = startedAt;
    } else if (isInAccountGroup) {
      playSuccessHaptic();
      // Unlike a replacement, this keeps an open form and its edits below the call.
      openCall(id);
    } else {
      router.back();
    }
  }, [id, status, startedAt, pathname, isInAccountGroup]);

  useEffect(() => {
    if (status === 'waiting' && openedStartTimeRef.current !== null && isInParentGroup) {
      openedStartTimeRef.current = null;
      router.navigate('/waiting');
    }
  }, [status, isInParentGroup]);
}

/** Once for each closed call: asks for a rating, or offers to retry a missed request. */
function useShowOutcome(call: Call): void {
  const { store } = useAccount();
  const pathname = usePathname();
  const canInterrupt = useIsInGroup('(parent)') && !pathname.startsWith('/sheets/');
  const hasShownRef = useRef(false);
  const { id, endedAt, rating } = call;
  const phase = getCallPhase(call);

  useEffect(() => {
    // The waiting screen closes itself after a completed call, and the rating follows that.
    const needsRating = phase === 'completed' && rating === null && pathname !== '/waiting';
    const isRecent = endedAt !== null && store.getServerTime() - endedAt < MAX_OUTCOME_AGE_MS;
    const hasShown = hasShownRef.current || store.getValue(SHOWN_OUTCOME_CALL_ID) === id;
    if ((needsRating || phase === 'missed') && isRecent && canInterrupt && !hasShown) {
      hasShownRef.current = true;
      // If this write fails, the outcome is shown once more at the next launch.
      store.setValue(SHOWN_OUTCOME_CALL_ID, id).catch(() => undefined);
      router.navigate(needsRating ? { pathname: '/sheets/rating', params: { id } } : '/waiting');
    }
  }, [id, endedAt, rating, phase, pathname, canInterrupt, store]);
}

function LatestCallNavigator({ call }: { call: Call }): ReactNode {
  const pathname = usePathname();
  useOpenAcceptedCall(call);
  useShowOutcome(call);
  // A locked phone loses its socket, so the screen stays awake while the queue is minimized too.
  return call.status === 'waiting' && pathname !== '/call' && <KeepAwake />;
}

/** Takes the parent, from any screen, to the one that this phone's request needs. */
export function CallNavigator(): ReactNode {
  const call = useHelpline().data?.latestCall;
  const { assignedCallId } = useCallAssignment();
  return call?.id === assignedCallId && <LatestCallNavigator key={call.id} call={call} />;
}
