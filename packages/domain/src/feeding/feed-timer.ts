import type { EntryContent, Payload, RecordContent, Side } from '../records';
import { SECOND_MS } from '../time';
import { MAX_SIDE_SECONDS } from '../units';
import { getOnlySide, getOppositeSide } from './sides';

export type FeedTimerState = Payload<'feed_timer'>;
type FeedTimerContent = RecordContent<'feed_timer'>;

const DURATION_FIELDS = { left: 'leftMs', right: 'rightMs' } as const;

export function startFeedTimer(entryId: string, side: Side, now: number): FeedTimerContent {
  return {
    type: 'feed_timer',
    occurredAt: now,
    payload: { entryId, leftMs: 0, rightMs: 0, firstSide: side, side, segmentStartedAt: now },
  };
}

function addDuration(state: FeedTimerState, side: Side, durationMs: number): FeedTimerState {
  const field = DURATION_FIELDS[side];
  return { ...state, [field]: Math.max(0, state[field] + durationMs) };
}

function pauseFeedTimer(state: FeedTimerState, now: number): FeedTimerState {
  const segmentMs = Math.max(0, now - (state.segmentStartedAt ?? now));
  return { ...addDuration(state, state.side, segmentMs), segmentStartedAt: null };
}

/** Returns null while the timer is paused. */
export function getRunningSide(state: FeedTimerState): Side | null {
  return state.segmentStartedAt === null ? null : state.side;
}

/** Pauses the timer if it is running on `side`, and otherwise runs it on `side`. */
export function toggleFeedTimerSide(
  timer: FeedTimerContent,
  side: Side,
  now: number,
): FeedTimerContent {
  const pausedState = pauseFeedTimer(timer.payload, now);
  const isPausing = getRunningSide(timer.payload) === side;
  return {
    ...timer,
    payload: isPausing ? pausedState : { ...pausedState, side, segmentStartedAt: now },
  };
}

/** Pauses or resumes the timer on its side. A timer that is already in that state keeps its time. */
export function setFeedTimerPaused(
  timer: FeedTimerContent,
  isPaused: boolean,
  now: number,
): FeedTimerContent {
  const pausedState = pauseFeedTimer(timer.payload, now);
  return { ...timer, payload: { ...pausedState, segmentStartedAt: isPaused ? null : now } };
}

/** Continues the feed on the other side. A paused timer stays paused. */
export function switchFeedTimerSide(timer: FeedTimerContent, now: number): FeedTimerContent {
  const switchedTimer = toggleFeedTimerSide(timer, getOppositeSide(timer.payload.side), now);
  return setFeedTimerPaused(switchedTimer, getRunningSide(timer.payload) === null, now);
}

/** Corrects a timer that was run on the wrong side: the time already measured changes sides too. */
export function swapFeedTimerSides(timer: FeedTimerContent): FeedTimerContent {
  const { leftMs, rightMs, side, firstSide } = timer.payload;
  return {
    ...timer,
    payload: {
      ...timer.payload,
      leftMs: rightMs,
      rightMs: leftMs,
      side: getOppositeSide(side),
      firstSide: getOppositeSide(firstSide),
    },
  };
}

/** An earlier start lengthens the first side. A later one shortens it, and then the other side. */
export function correctFeedTimerStart(
  timer: FeedTimerContent,
  startTime: number,
  now: number,
): FeedTimerContent {
  const { firstSide, segmentStartedAt } = timer.payload;
  const pausedState = pauseFeedTimer(timer.payload, now);
  const occurredAt = Math.min(startTime, now);
  const changeMs = timer.occurredAt - occurredAt;
  const remainingChangeMs = Math.min(0, pausedState[DURATION_FIELDS[firstSide]] + changeMs);
  const state = addDuration(
    addDuration(pausedState, firstSide, changeMs),
    getOppositeSide(firstSide),
    remainingChangeMs,
  );
  return {
    ...timer,
    occurredAt,
    payload: { ...state, segmentStartedAt: segmentStartedAt === null ? null : now },
  };
}

export function getSideSeconds(state: FeedTimerState, now: number): Record<Side, number> {
  const { leftMs, rightMs } = pauseFeedTimer(state, now);
  return { left: Math.floor(leftMs / SECOND_MS), right: Math.floor(rightMs / SECOND_MS) };
}

/** Returns the feed that `timer` has measured. Check it with `exceedsSideLimit` before saving it. */
export function stopFeedTimer(
  { occurredAt, payload }: FeedTimerContent,
  now: number,
): EntryContent<'feed'> {
  const seconds = getSideSeconds(payload, now);
  return {
    type: 'feed',
    occurredAt,
    payload: {
      leftSeconds: seconds.left,
      rightSeconds: seconds.right,
      lastSide: getOnlySide(seconds) ?? payload.side,
      source: 'timer',
      note: '',
    },
  };
}

export function exceedsSideLimit({ leftSeconds, rightSeconds }: Payload<'feed'>): boolean {
  return Math.max(leftSeconds, rightSeconds) > MAX_SIDE_SECONDS;
}

export function getFeedTimerSeconds(state: FeedTimerState, now: number): number {
  const { left, right } = getSideSeconds(state, now);
  return left + right;
}

/** "Feeding on the left" or "Paused on the left". */
export function describeFeedTimer(state: FeedTimerState): string {
  return `${getRunningSide(state) === null ? 'Paused' : 'Feeding'} on the ${state.side}`;
}
