import { formatStopwatch } from '@baby-tracker/domain';

/** "4:12". */
export function formatWaitTime(seconds: number): string {
  return formatStopwatch(seconds).replace(/^0/, '');
}
