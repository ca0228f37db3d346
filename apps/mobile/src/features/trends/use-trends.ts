import {
  buildDailyRhythm,
  calculateTrends,
  getTrendQueryRange,
  type RhythmDay,
  type TrendDayCount,
  type TrendPeriod,
  type Trends,
} from '@baby-tracker/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { listEntriesByDate } from '../../database/entry-queries';
import { useRegionSettings, useToday } from '../../services/use-clock';
import { getLocalQueryKey, LOCAL_QUERY_OPTIONS } from '../account/use-local-query';
import { useEntrySource } from '../entries/use-entries';
import { useTrackedTypes } from '../entries/use-tracked-types';

const TREND_TYPES = ['pump_session', 'feed', 'bottle', 'diaper', 'sleep'] as const;

export interface TrendsData {
  period: TrendPeriod;
  trends: Trends;
  rhythm: RhythmDay[];
}

/**
 * Returns the trends of the tracked entry types. While the screen is not focused, a write only
 * marks the result as stale, and it is read again on the next focus.
 */
export function useTrends(dayCount: TrendDayCount): TrendsData | undefined {
  const source = useEntrySource();
  const { timeZone } = useRegionSettings();
  const trackedTypes = useTrackedTypes();
  const isFocused = useIsFocused();
  const period = { today: useToday(), dayCount };
  const types = TREND_TYPES.filter((type) => trackedTypes.includes(type));

  async function readTrends(): Promise<TrendsData> {
    const dateRange = getTrendQueryRange(period);
    const entries = await listEntriesByDate(source, { types, dateRange, timeZone });
    return {
      period,
      trends: calculateTrends(entries, period, timeZone),
      rhythm: buildDailyRhythm(entries, period, timeZone),
    };
  }

  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getLocalQueryKey(['trends', source.baby.id, period, types, timeZone]),
    queryFn: readTrends,
    placeholderData: keepPreviousData,
    enabled: isFocused,
  }).data;
}
