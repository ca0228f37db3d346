import {
  buildSummary,
  getTrailingDateRange,
  MAX_CALL_SUMMARY_LENGTH,
  renderSummaryText,
  type EntryType,
} from '@baby-tracker/domain';

import { listEntriesByDate } from '../../database/entry-queries';
import { useToday } from '../../services/use-clock';
import { useLocalQuery } from '../account/use-local-query';
import { useBabies } from '../babies/babies-provider';
import { useEntrySource } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

const SUMMARY_DAY_COUNT = 3;
const SUMMARY_TYPES: EntryType[] = ['feed', 'bottle', 'pump_session', 'diaper', 'sleep', 'growth'];

/**
 * Returns the text that a call request can carry about the active baby, or null while loading.
 * Unless `isEnabled`, it reads nothing and returns null.
 */
export function useCallSummary(isEnabled = true): string | null {
  const { activeBaby } = useBabies();
  const formatter = useFormatter();
  const today = useToday();
  const dateRange = getTrailingDateRange(today, SUMMARY_DAY_COUNT);
  const source = useEntrySource();
  const filter = { types: SUMMARY_TYPES, dateRange, timeZone: formatter.timeZone };
  const entries = useLocalQuery(['call-summary', activeBaby.id, filter, isEnabled], async () =>
    isEnabled ? listEntriesByDate(source, filter) : null,
  );
  if (!entries) {
    return null;
  }
  const options = { baby: activeBaby.payload, types: SUMMARY_TYPES, dateRange, today, formatter };
  return renderSummaryText(buildSummary(entries, options)).slice(0, MAX_CALL_SUMMARY_LENGTH);
}
