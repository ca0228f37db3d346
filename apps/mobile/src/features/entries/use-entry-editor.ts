import {
  buildCreateChange,
  buildDeleteChange,
  buildResumeTimerChanges,
  findEntryTimeError,
  getRecordScope,
  SECOND_MS,
  type Baby,
  type Entry,
  type EntryContent,
  type EntryType,
  type Payload,
  type RecordChange,
  type Timer,
} from '@baby-tracker/domain';
import { useState } from 'react';

import { useConfirmOverwrite } from './use-confirm-overwrite';
import { useServices } from '../../services/services';
import { useAccount } from '../account/use-account';
import { useWrites } from '../account/use-writes';
import { useBabies } from '../babies/babies-provider';
import { useRouteBaby } from '../babies/use-route-baby';

interface EntryEditorOptions<Type extends EntryType> {
  type: Type;
  /** The stored entry, or null for a new one. */
  entry: Entry<Type> | null;
  /** The timer that saving finishes. */
  timer?: Timer | null;
  /** Until a time is chosen, a new entry of this length is taken to have just ended. */
  durationSeconds?: number;
  /** Replaces the chosen time, in a form whose own fields determine the start time. */
  deriveStartTime?: (now: number) => number;
}

/** The state that every entry form has beside its own fields: the entry's identity, baby and time. */
export interface EntryEditor<Type extends EntryType = EntryType> {
  type: Type;
  entry: Entry<Type> | null;
  id: string;
  baby: Baby;
  setBaby: (baby: Baby) => void;
  /** Returns the start time that a save at `now` would store. */
  getStartTime: (now: number) => number;
  setStartTime: (time: number) => void;
  timeError: string | undefined;
  /** Whether the baby or the time differs from what was last stored. */
  isDirty: boolean;
  /** Resolves to the changes that undo the save, or null if it was refused or failed. */
  saveEntry: (
    buildPayload: (occurredAt: number) => Payload<Type>,
  ) => Promise<RecordChange[] | null>;
}

export function useEntryEditor<Type extends EntryType>({
  type,
  entry,
  timer,
  durationSeconds = 0,
  deriveStartTime,
}: EntryEditorOptions<Type>): EntryEditor<Type> {
  const { clock, createId } = useServices();
  const { profile } = useAccount();
  const { babies } = useBabies();
  const routeBaby = useRouteBaby();
  const { saveChanges } = useWrites();
  const confirmOverwrite = useConfirmOverwrite<Type>();
  const source = entry ?? timer;
  // One ID for the form's lifetime makes a repeated save an edit, not a second entry.
  const [id] = useState(() => entry?.id ?? timer?.payload.entryId ?? createId());
  const [stored, setStored] = useState({
    baby: babies.find((candidate) => candidate.id === source?.babyId) ?? routeBaby,
    time: source?.occurredAt,
  });
  const [baby, setBaby] = useState(stored.baby);
  const [chosenTime, setChosenTime] = useState(stored.time);
  const [timeError, setTimeError] = useState<string>();

  function getStartTime(now: number): number {
    return deriveStartTime?.(now) ?? chosenTime ?? now - durationSeconds * SECOND_MS;
  }

  function setStartTime(time: number): void {
    setChosenTime(time);
    setTimeError(undefined);
  }

  async function saveEntry(
    buildPayload: (occurredAt: number) => Payload<Type>,
  ): Promise<RecordChange[] | null> {
    const now = clock.getNow();
    const occurredAt = getStartTime(now);
    // A stored time is not checked again: it may come from a phone whose clock is ahead.
    const error = occurredAt === stored.time ? undefined : findEntryTimeError(occurredAt, now);
    setTimeError(error);
    if (error !== undefined) {
      return null;
    }
    if (entry !== null && !(await confirmOverwrite(entry))) {
      return null;
    }
    const content = { type, occurredAt, payload: buildPayload(occurredAt) } as EntryContent;
    const change = buildCreateChange(id, getRecordScope(type, baby, profile.id), content);
    const undoChanges = await saveChanges(timer ? [change, buildDeleteChange(timer)] : [change]);
    if (undoChanges === null) {
      return null;
    }
    setChosenTime(occurredAt);
    setStored({ baby, time: occurredAt });
    return timer ? buildResumeTimerChanges(timer, createId) : undoChanges;
  }

  const isDirty = baby.id !== stored.baby.id || chosenTime !== stored.time;
  return {
    type,
    entry,
    id,
    baby,
    setBaby,
    getStartTime,
    setStartTime,
    timeError,
    isDirty,
    saveEntry,
  };
}
