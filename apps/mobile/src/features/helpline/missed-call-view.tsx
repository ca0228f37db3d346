import { CALL_QUEUE_TIMEOUT_MS, MINUTE_MS, type Call } from '@baby-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HelplineHeader } from './helpline-header';
import { HelplineNotice } from './helpline-notice';
import { StartCallButton } from './start-call-button';
import { useRequestCall } from './use-request-call';
import { useIsOnline } from '../../services/use-is-online';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { useEntitlement } from '../subscription/use-entitlement';

function describeMissedCall({ status, statusReason }: Call): { title: string; message: string } {
  if (status === 'expired') {
    return {
      title: 'No one was free in time',
      message: `We’re sorry to have kept you. A request ends after ${CALL_QUEUE_TIMEOUT_MS / MINUTE_MS} minutes, and you can ask again right away.`,
    };
  }
  if (statusReason === 'entitlement_expired') {
    return {
      title: 'Your subscription ran out',
      message: 'It reached its end date while you were waiting, so the call couldn’t start.',
    };
  }
  return {
    title: 'We lost the connection',
    message: 'Your request ended before you could talk. You can ask again right away.',
  };
}

/** A retry has the same topic and summary as `call`. */
export function MissedCallView({ call }: { call: Call }): ReactNode {
  const { isActive } = useEntitlement();
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const requester = useRequestCall();

  async function retryCall(): Promise<void> {
    if (isActive) {
      await requester.requestCall(call);
    } else {
      router.replace({
        pathname: '/paywall',
        params: { topic: call.topic, hasSummary: String(call.summary !== null) },
      });
    }
  }

  return (
    <Screen
      header={<HelplineHeader />}
      footer={
        <>
          <StartCallButton
            label={isActive ? 'Try again' : 'Renew and call'}
            requester={requester}
            onPress={retryCall}
          />
          <Button label="Not now" variant="plain" onPress={closeScreen} />
        </>
      }
    >
      {/* The notice of an ended subscription would repeat the heading. */}
      {(isActive || !isOnline) && <HelplineNotice />}
      <EmptyState
        illustration={<StickerHalo name="cloud" tone="sleep" />}
        {...describeMissedCall(call)}
      />
    </Screen>
  );
}
