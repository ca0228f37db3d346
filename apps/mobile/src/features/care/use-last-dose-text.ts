import { formatTimeSince, type Entry } from '@baby-tracker/domain';

import { useCurrentMinute } from '../../services/use-clock';
import { useAuthorName } from '../caregivers/use-family';
import { useFormatter } from '../forms/use-formatter';

/** "Last given 2h ago by Sam · 12:41 PM". The author is left out of this account's own doses. */
export function useLastDoseText(dose: Entry<'medicine'>): string {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const authorName = useAuthorName(dose);
  const timeSince = formatTimeSince(dose.occurredAt, now).toLowerCase();
  const authorText = authorName === null ? '' : ` by ${authorName}`;
  return `Last given ${timeSince}${authorText} · ${formatRelativeTime(dose.occurredAt, now)}`;
}
