import { getElapsedSeconds } from '../time';
import type { Call, CallTopic } from './call';

export const CALL_TOPIC_LABELS: Record<CallTopic, string> = {
  latch_pain: 'Latch pain',
  low_supply: 'Low supply',
  pumping: 'Pumping',
  other: 'Other',
};

/** Returns null unless the call connected and has ended. */
export function getCallDurationSeconds({
  connectedAt,
  endedAt,
}: Pick<Call, 'connectedAt' | 'endedAt'>): number | null {
  return connectedAt === null || endedAt === null ? null : getElapsedSeconds(connectedAt, endedAt);
}
