import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePumpController, usePumpState } from './pump-provider';
import { openVolumeSheet, VOLUME_SHEET_PATH } from './pump-routes';
import { usePumpSession } from './use-pump-sessions';
import { useRunningPumpActions } from './use-running-pumps';
import { useOverlays } from '../../ui/feedback/overlays';
import { OverdueTimerPrompt } from '../timers/overdue-timer-prompt';
import { useActiveTimers } from '../timers/use-timers';

/** Route segments that hold neither a form nor a call. */
const INTERRUPTIBLE_SEGMENTS = ['(tabs)', 'settings', 'pump-pairing'];

function useIsInterruptible(): boolean {
  const segments: string[] = useSegments();
  const hasDialog = useStore(useOverlays().state, ({ dialogs }) => dialogs.length > 0);
  return !hasDialog && segments.some((segment) => INTERRUPTIBLE_SEGMENTS.includes(segment));
}

/** The prompt stays due until its sheet has been left, so it returns if the app is killed. */
function VolumePrompt({ sessionId }: { sessionId: string }): null {
  const { dispatchEvent } = usePumpController();
  const session = usePumpSession(sessionId);
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const isShown = usePathname() === VOLUME_SHEET_PATH && id === sessionId;
  const isReady = useIsInterruptible() && session !== undefined;
  const wasShownRef = useRef(false);

  const advancePrompt = useEffectEvent(() => {
    if (session?.payload.volumeMissing && !wasShownRef.current) {
      openVolumeSheet(session);
    } else {
      void dispatchEvent({ type: 'volume_prompt_closed', sessionId });
    }
  });

  useEffect(() => {
    if (isShown) {
      wasShownRef.current = true;
    } else if (isReady) {
      advancePrompt();
    }
  }, [isShown, isReady]);

  return null;
}

export function PumpPrompts(): ReactNode {
  const sessionId = usePumpState((state) => state.volumePromptSessionId);
  const timers = useActiveTimers('pump_timer') ?? [];
  const { stopPump } = useRunningPumpActions();
  return (
    <>
      {sessionId !== null && <VolumePrompt key={sessionId} sessionId={sessionId} />}
      {timers.map((timer) => (
        <OverdueTimerPrompt
          key={timer.id}
          timer={timer}
          title="Are you still pumping?"
          onStop={() => stopPump(timer)}
        />
      ))}
    </>
  );
}
