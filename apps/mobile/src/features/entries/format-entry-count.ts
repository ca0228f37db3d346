import type { Formatter } from '@baby-tracker/domain';

/** "1 entry", "13,000 entries". */
export function formatEntryCount(count: number, { formatNumber }: Formatter): string {
  return `${formatNumber(count)} ${count === 1 ? 'entry' : 'entries'}`;
}
