import {
  buildSummary,
  getTrailingDateRange,
  MAX_CALL_SUMMARY_LENGTH,
  renderSummaryText,
  type EntryType,
} from '@baby-tracker/domain';

import { useToday } from '../../services/use-clock';
import { useBabies } from '../babies/babies-provider';
import { useEntriesByDate } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

const SUMMARY_DAY_COUNT = 3;
const SUMMARY_TYPES: EntryType[] = ['feed', 'bottle', 'pump_session', 'diaper', 'sleep', 'growth'];

/** Returns the text that a call request can carry about the active baby, or null while loading. */
export function useCallSummary(): string | null {
  const { activeBaby } = useBabies();
  const formatter = useFormatter();
  const today = useToday();
  const dateRange = getTrailingDateRange(today, SUMMARY_DAY_COUNT);
  const entries = useEntriesByDate(SUMMARY_TYPES, dateRange);
  if (entries === undefined) {
    return null;
  }
  const options = { baby: activeBaby.payload, types: SUMMARY_TYPES, dateRange, today, formatter };
  return renderSummaryText(buildSummary(entries, options)).slice(0, MAX_CALL_SUMMARY_LENGTH);
}
