import {
  buildDeleteChange,
  buildUpdateChange,
  getElapsedSeconds,
  getRunningPumpSession,
  isPumpSessionRunning,
  isTimerOverdue,
  startPumpTimer,
  stopPumpTimer,
  type Timer,
} from '@baby-tracker/domain';
import { useMemo } from 'react';

import { usePumpController } from './pump-provider';
import { useRecentPumpSessions, type PumpSession } from './use-pump-sessions';
import { useServices } from '../../services/services';
import { playSuccessHaptic } from '../../ui/haptics';
import { useWrites } from '../account/use-writes';
import { useBabies } from '../babies/babies-provider';
import { openEntryForm } from '../entries/entry-kinds';
import { useActiveTimers, useTimerActions } from '../timers/use-timers';

/** The timer of an ordinary pump, or the unfinished session of a paired one. */
export type RunningPump = Timer<'pump_timer'> | PumpSession;

/**
 * Reads records, not the controller's state. It therefore includes a session that this phone does
 * not track, because it began on another phone or before a sign-out, so that it can be stopped.
 */
export function useRunningPumps(): RunningPump[] | undefined {
  const timers = useActiveTimers('pump_timer');
  const sessions = useRecentPumpSessions();
  return useMemo(
    () => timers && sessions && [...timers, ...sessions.filter(isPumpSessionRunning)],
    [sessions, timers],
  );
}

interface RunningPumpActions {
  getPumpSeconds: (pump: RunningPump, now: number) => number;
  startPump: () => Promise<void>;
  /** Saves the session and prompts for its volume. An overdue one opens the form instead. */
  stopPump: (pump: RunningPump) => Promise<void>;
  discardPump: (pump: RunningPump) => Promise<unknown>;
}

export function useRunningPumpActions(): RunningPumpActions {
  const { clock } = useServices();
  const { activeBaby } = useBabies();
  const { status, dispatchEvent } = usePumpController();
  const { saveWithUndo } = useWrites();
  const { startTimer, finishTimer } = useTimerActions();

  /** Returns null unless the controller tracks `pump`. */
  function findTrackedSeconds(pump: RunningPump, now: number): number | null {
    const session = getRunningPumpSession(status.getState().pumpState, now);
    return session?.recordId === pump.id ? session.elapsedSeconds : null;
  }

  function saveEndTime(pump: RunningPump, now: number): Promise<boolean> {
    if (pump.type === 'pump_timer') {
      return finishTimer(pump, stopPumpTimer(pump, now));
    }
    const endedAt = Math.max(pump.occurredAt, now);
    return saveWithUndo('Pump saved', [buildUpdateChange(pump, { payload: { endedAt } })]);
  }

  async function stopPump(pump: RunningPump): Promise<void> {
    const now = clock.getNow();
    if (findTrackedSeconds(pump, now) !== null) {
      playSuccessHaptic();
      await dispatchEvent({ type: 'session_stopped' });
    } else if (isTimerOverdue(pump, now)) {
      openEntryForm('pump_session', pump);
    } else if (await saveEndTime(pump, now)) {
      const sessionId = pump.type === 'pump_timer' ? pump.payload.entryId : pump.id;
      await dispatchEvent({ type: 'volume_prompt_requested', sessionId });
    }
  }

  return {
    getPumpSeconds: (pump, now) =>
      findTrackedSeconds(pump, now) ?? getElapsedSeconds(pump.occurredAt, now),
    startPump: () => startTimer(activeBaby, startPumpTimer),
    stopPump,
    discardPump: (pump) => saveWithUndo('Session discarded', [buildDeleteChange(pump)]),
  };
}
