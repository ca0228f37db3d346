import { MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';

/** Doubles from 1 s. The jitter keeps phones from retrying all at once after an outage. */
export function getBackoffMs(failureCount: number, maxBackoffMs = MINUTE_MS): number {
  return Math.min(maxBackoffMs, SECOND_MS * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
}
