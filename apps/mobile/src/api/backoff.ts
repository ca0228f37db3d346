import { SECOND_MS } from '@baby-tracker/domain';

const MAX_BACKOFF_MS = 60 * SECOND_MS;

/** Doubles from 1 s. The jitter keeps phones from returning all at once after an outage. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(MAX_BACKOFF_MS, SECOND_MS * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
}
