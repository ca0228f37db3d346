import {
  buildSummary,
  ENTRY_TYPES,
  type Baby,
  type DateRange,
  type EntryContent,
  type EntryType,
} from '@baby-tracker/domain';
import { useMemo } from 'react';

import type { ExportContent } from './export-files';
import { listEntriesByDate } from '../../database/entry-queries';
import { useToday } from '../../services/use-clock';
import { useLocalQuery } from '../account/use-local-query';
import { useEntrySource } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

export type EntryCounts = Partial<Record<EntryType, number>>;

interface ExportState {
  content: ExportContent;
  /** Includes the types that are not selected. */
  countsByType: EntryCounts;
  /** True while `content` still belongs to the previous baby or dates. */
  isStale: boolean;
}

function countByType(entries: readonly EntryContent[]): EntryCounts {
  const counts: EntryCounts = {};
  for (const { type } of entries) {
    counts[type] = (counts[type] ?? 0) + 1;
  }
  return counts;
}

/** Returns undefined until the first read. */
export function useExportContent(
  baby: Baby,
  dateRange: DateRange,
  types: readonly EntryType[],
): ExportState | undefined {
  const source = useEntrySource(baby);
  const formatter = useFormatter();
  const today = useToday();
  const { timeZone } = formatter;
  const key = [baby.id, baby.updatedAt, dateRange.firstDate, dateRange.lastDate, timeZone].join();
  // The baby and dates are part of the result, so one baby's entries never get another's name.
  const result = useLocalQuery(['export', key], async () => ({
    key,
    baby: baby.payload,
    dateRange,
    entries: await listEntriesByDate(source, { types: ENTRY_TYPES, dateRange, timeZone }),
  }));

  return useMemo(() => {
    if (result === undefined) {
      return undefined;
    }
    const entries = result.entries.filter(({ type }) => types.includes(type)).reverse();
    return {
      content: {
        babyName: result.baby.name,
        dateRange: result.dateRange,
        units: formatter.units,
        timeZone: formatter.timeZone,
        entries,
        summary: buildSummary(entries, { ...result, types, today, formatter }),
      },
      countsByType: countByType(result.entries),
      isStale: result.key !== key,
    };
  }, [result, key, types, today, formatter]);
}
