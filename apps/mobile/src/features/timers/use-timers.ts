import {
  buildCreateChange,
  buildDeleteChange,
  buildFinishTimerChanges,
  buildResumeTimerChanges,
  getRecordScope,
  type EntryContent,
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

/** Returns the unfinished timers of `type` for all babies, oldest first. */
export function useActiveTimers<Type extends TimerType>(type: Type): Timer<Type>[] | undefined {
  const { store } = useAccount();
  return useLocalQuery(['timers', type], () => listActiveTimers(store.reader, type));
}

interface TimerActions {
  /** Does nothing if `baby` already has a timer of that type. */
  startTimer: (
    baby: RecordKey,
    buildContent: (entryId: string, now: number) => RecordContent<TimerType>,
  ) => Promise<void>;
  /** Saves `content` as the timer's entry and offers Undo. Resolves to whether it succeeded. */
  finishTimer: (timer: Timer, content: EntryContent) => Promise<boolean>;
  discardTimer: (timer: Timer) => Promise<boolean>;
}

export function useTimerActions(): TimerActions {
  const { clock, createId } = useServices();
  const { profile } = useAccount();
  const { runWrite, saveChanges, saveWithUndo, offerUndo } = useWrites();
  return {
    async startTimer(baby, buildContent) {
      const content = buildContent(createId(), clock.getNow());
      const scope = getRecordScope(content.type, baby, profile.id);
      playTapHaptic();
      await runWrite(async (writer) => {
        const timers = await listActiveTimers(writer.transaction, content.type);
        if (!timers.some(({ babyId }) => babyId === scope.babyId)) {
          await writer.applyChanges([buildCreateChange(createId(), scope, content)]);
        }
      });
    },
    async finishTimer(timer, content) {
      const isSaved = (await saveChanges(buildFinishTimerChanges(timer, content))) !== null;
      if (isSaved) {
        offerUndo(
          `${ENTRY_KINDS[content.type].label} saved`,
          buildResumeTimerChanges(timer, createId),
        );
      }
      return isSaved;
    },
    discardTimer: (timer) => saveWithUndo('Timer discarded', [buildDeleteChange(timer)]),
  };
}
