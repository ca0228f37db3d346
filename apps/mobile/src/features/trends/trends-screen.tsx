import { hasTrendData, TREND_DAY_COUNTS, type TrendDayCount } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';

import { BarTrendCard } from './bar-trend-card';
import { isWeek } from './day-axis';
import { RhythmCard } from './rhythm-card';
import { useTrends, type TrendsData } from './use-trends';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { TabHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { ActiveBabyChips } from '../babies/baby-chips';
import { GrowthLink } from '../growth/growth-card';

const BABY_METRICS = [
  'feeds',
  'nursingMinutes',
  'bottleVolume',
  'diapers',
  'sleepMinutes',
] as const;
const PERIOD_OPTIONS = TREND_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

function EmptyTrends({ dayCount }: { dayCount: TrendDayCount }): ReactNode {
  return (
    <EmptyState
      illustration={<StickerHalo name="whale" tone="pump" />}
      title="Nothing to chart yet."
      message={`Feeds, pumping, diapers and sleep from the last ${dayCount} days appear here.`}
    >
      <Button label="Log an entry" icon={Plus} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

/** Memoized, because a change of focus renders the screen again and must not redraw its canvases. */
const TrendCards = memo(function TrendCards({ period, trends, rhythm }: TrendsData): ReactNode {
  if (!Object.values(trends).some(hasTrendData)) {
    return <EmptyTrends dayCount={period.dayCount} />;
  }
  return (
    <>
      <BarTrendCard
        period={period}
        series={trends.pumpVolume}
        secondarySeries={trends.pumpSessions}
      />
      {/* A week shows the session counts below the volume bars, where a month has no room. */}
      {!isWeek(period) && <BarTrendCard period={period} series={trends.pumpSessions} />}
      <RhythmCard period={period} trends={trends} rhythm={rhythm} />
      {BABY_METRICS.map((metric) => (
        <BarTrendCard key={metric} period={period} series={trends[metric]} />
      ))}
      <Text variant="caption" color="textMuted" align="center">
        Averages leave out today, days with nothing logged and days with a missing volume.
      </Text>
    </>
  );
});

export function TrendsScreen(): ReactNode {
  const [dayCount, setDayCount] = useState<TrendDayCount>(7);
  const data = useTrends(dayCount);
  return (
    <Screen
      header={
        <TabHeader title="Trends">
          <Column style={{ minWidth: 148 }}>
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={dayCount}
              onChange={setDayCount}
            />
          </Column>
        </TabHeader>
      }
    >
      <ActiveBabyChips />
      {data && (
        <>
          <TrendCards {...data} />
          <GrowthLink />
        </>
      )}
    </Screen>
  );
}
