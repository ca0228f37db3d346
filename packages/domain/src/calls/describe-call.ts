import { formatDuration } from '../format';
import { getElapsedSeconds } from '../time';
import type { Call, CallTopic } from './call';

export const CALL_TOPIC_LABELS: Record<CallTopic, string> = {
  latch_pain: 'Latch pain',
  low_supply: 'Low supply',
  pumping: 'Pumping',
  other: 'Other',
};

/** Returns when `call` was accepted or, failing that, requested. */
export function getCallTime(call: Call): number {
  return call.startedAt ?? call.createdAt;
}

/** "22 min" or "not connected". */
export function formatCallDuration({ connectedAt, endedAt }: Call): string {
  return connectedAt === null || endedAt === null
    ? 'not connected'
    : formatDuration(getElapsedSeconds(connectedAt, endedAt));
}
