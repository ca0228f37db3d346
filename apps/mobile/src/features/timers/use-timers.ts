import {
  buildCreateChange,
  buildDeleteChange,
  buildFinishTimerChanges,
  buildResumeTimerChanges,
  getRecordScope,
  type EntryContent,
  type EntryType,
  type RecordContent,
  type RecordKey,
  type Timer,
  type TimerType,
} from '@baby-tracker/domain';

import { listActiveTimers } from '../../database/record-queries';
import { useServices } from '../../services/services';
import { playTapHaptic } from '../../ui/haptics';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { useWrites } from '../account/use-writes';
import { ENTRY_KINDS } from '../entries/entry-kinds';

const ENTRY_TYPES_BY_TIMER: Record<TimerType, EntryType> = {
  feed_timer: 'feed',
  pump_timer: 'pump_session',
  sleep_timer: 'sleep',
};

/** Returns the unfinished timers of `type` for all babies, oldest first. */
export function useActiveTimers<Type extends TimerType>(type: Type): Timer<Type>[] | undefined {
  const { store } = useAccount();
  return useLocalQuery(['timers', type], () => listActiveTimers(store.reader, type), {
    // A timer also ends when its entry arrives or its baby is deleted.
    types: [type, ENTRY_TYPES_BY_TIMER[type], 'baby'],
  });
}

interface TimerStart {
  baby: RecordKey;
  buildContent: (entryId: string, now: number) => RecordContent<TimerType>;
}

interface TimerResult {
  timer: Timer;
  content: EntryContent;
}

interface TimerActions {
  /** Does nothing if `baby` already has a timer of that type. */
  startTimer: (baby: RecordKey, buildContent: TimerStart['buildContent']) => Promise<void>;
  /** Like `startTimer`, with one transaction and one start time. */
  startTimers: (starts: TimerStart[]) => Promise<void>;
  /** Saves `content` as the timer's entry and offers Undo. Resolves to whether it succeeded. */
  finishTimer: (timer: Timer, content: EntryContent) => Promise<boolean>;
  /** Like `finishTimer`, with one transaction and one Undo beside `message`. */
  finishTimers: (results: TimerResult[], message: string) => Promise<boolean>;
  discardTimer: (timer: Timer) => Promise<boolean>;
  /** Like `discardTimer`, with one transaction and one Undo. */
  discardTimers: (timers: Timer[]) => Promise<boolean>;
}

export function useTimerActions(): TimerActions {
  const { clock, createId } = useServices();
  const { profile } = useAccount();
  const { runWrite, saveChanges, saveWithUndo, offerUndo } = useWrites();

  async function startTimers(starts: TimerStart[]): Promise<void> {
    const now = clock.getNow();
    playTapHaptic();
    await runWrite(async (writer) => {
      for (const { baby, buildContent } of starts) {
        const content = buildContent(createId(), now);
        const scope = getRecordScope(content.type, baby, profile.id);
        const timers = await listActiveTimers(writer.transaction, content.type);
        if (!timers.some(({ babyId }) => babyId === scope.babyId)) {
          await writer.applyChanges([buildCreateChange(createId(), scope, content)]);
        }
      }
    });
  }

  async function finishTimers(results: TimerResult[], message: string): Promise<boolean> {
    const changes = results.flatMap(({ timer, content }) =>
      buildFinishTimerChanges(timer, content),
    );
    const isSaved = (await saveChanges(changes)) !== null;
    if (isSaved) {
      offerUndo(
        message,
        results.flatMap(({ timer }) => buildResumeTimerChanges(timer, createId)),
      );
    }
    return isSaved;
  }

  function discardTimers(timers: Timer[]): Promise<boolean> {
    const message = timers.length === 1 ? 'Timer discarded' : 'Timers discarded';
    return saveWithUndo(message, timers.map(buildDeleteChange));
  }

  return {
    startTimer: (baby, buildContent) => startTimers([{ baby, buildContent }]),
    startTimers,
    finishTimer: (timer, content) =>
      finishTimers([{ timer, content }], `${ENTRY_KINDS[content.type].label} saved`),
    finishTimers,
    discardTimer: (timer) => discardTimers([timer]),
    discardTimers,
  };
}
