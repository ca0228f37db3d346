import type { Timer } from '../entries';
import { describeFeedTimer, getFeedTimerSeconds } from '../feeding';
import { formatStopwatch, joinDetails, type Formatter } from '../format';
import type { Baby, Entry } from '../records';

/** A paired pump has no timer record: its unfinished session is what runs. */
type RunningRecord = Timer | Entry<'pump_session'>;

/** The app is suspended behind the lock screen, so the system counts up from `zeroTime`. */
type LockScreenStopwatch =
  { status: 'running'; zeroTime: number } | { status: 'paused'; elapsedText: string };

interface TimerStatus {
  activity: 'feed' | 'pump' | 'sleep';
  /** "Feeding on the left". */
  title: string;
  /** "L" or "R" for a feed, where `title` does not fit. Empty for other timers. */
  sideInitial: string;
  stopwatch: LockScreenStopwatch;
}

export interface LockScreenContent extends TimerStatus {
  id: string;
  /** "Mia · Started 2:26 PM". */
  detail: string;
}

function getFeedStopwatch({ occurredAt, payload }: Timer<'feed_timer'>): LockScreenStopwatch {
  const { leftMs, rightMs, segmentStartedAt } = payload;
  return segmentStartedAt === null
    ? { status: 'paused', elapsedText: formatStopwatch(getFeedTimerSeconds(payload, occurredAt)) }
    : { status: 'running', zeroTime: segmentStartedAt - leftMs - rightMs };
}

function getTimerStatus(timer: RunningRecord): TimerStatus {
  const stopwatch = { status: 'running', zeroTime: timer.occurredAt } as const;
  switch (timer.type) {
    case 'feed_timer':
      return {
        activity: 'feed',
        title: describeFeedTimer(timer.payload),
        sideInitial: timer.payload.side === 'left' ? 'L' : 'R',
        stopwatch: getFeedStopwatch(timer),
      };
    case 'pump_timer':
    case 'pump_session':
      return { activity: 'pump', title: 'Pumping', sideInitial: '', stopwatch };
    case 'sleep_timer':
      return { activity: 'sleep', title: 'Sleeping', sideInitial: '', stopwatch };
  }
}

/** Returns one item for each of `timers`, in their order. No item depends on the current time. */
export function buildLockScreenContents(
  timers: readonly RunningRecord[],
  babies: readonly Baby[],
  { formatTime }: Formatter,
): LockScreenContent[] {
  return timers.map((timer) => ({
    ...getTimerStatus(timer),
    id: timer.id,
    detail: joinDetails([
      babies.find(({ id }) => id === timer.babyId)?.payload.name,
      `Started ${formatTime(timer.occurredAt)}`,
    ]),
  }));
}
