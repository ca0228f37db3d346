import {
  addDays,
  buildTimelineBlocks,
  formatCompactDuration,
  formatCount,
  getMinuteOfDay,
  joinDetails,
  MINUTES_PER_DAY,
  type EntryTotals,
  type TimelineBlock,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useLeadType } from './lead-card';
import { useClockValue, useToday } from '../../services/use-clock';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useToneColors } from '../../ui/theme/theme';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../ui/theme/tokens';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useEntriesByDate } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

/** In drawing order, so that a feed during a sleep stays visible. */
const TIMELINE_TYPES = ['sleep', 'pump_session', 'feed', 'bottle', 'diaper'] as const;
const AXIS_HOURS = [0, 6, 12, 18];

function getDayPercent(minutes: number): DimensionValue {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

function Mark({ type, startMinute, endMinute }: TimelineBlock): ReactNode {
  const { accent } = useToneColors(ENTRY_KINDS[type].tone);
  const shapeStyle =
    type === 'diaper'
      ? styles.dot
      : [
          styles.block,
          { width: getDayPercent(endMinute - startMinute) },
          type === 'sleep' && styles.sleep,
        ];
  return (
    <View style={[shapeStyle, { left: getDayPercent(startMinute), backgroundColor: accent }]} />
  );
}

function NowLine(): ReactNode {
  const { text } = useColors();
  const { timeZone } = useFormatter();
  const minuteOfDay = useClockValue((now) => getMinuteOfDay(now, timeZone));
  return (
    <View style={[styles.nowLine, { left: getDayPercent(minuteOfDay), backgroundColor: text }]} />
  );
}

/**
 * Today from midnight to midnight: blocks for feeds and sleep, and dots for diapers. Pumping shows
 * when breastfeeding is hidden.
 */
export function DayTimeline({ totals }: { totals: EntryTotals }): ReactNode {
  const { surfaceMuted } = useColors();
  const { timeZone, formatHour, formatVolume } = useFormatter();
  const today = useToday();
  const showsPumping = useLeadType() === 'pump_session';
  const types = TIMELINE_TYPES.filter((type) => type !== 'pump_session' || showsPumping);
  const entries = useEntriesByDate(types, { firstDate: addDays(today, -1), lastDate: today }) ?? [];
  const blocks = buildTimelineBlocks(entries, today, timeZone);
  const description = [
    showsPumping
      ? formatCount(totals.pumpSessionCount, 'pump session')
      : formatCount(totals.breastfeedCount, 'breastfeed'),
    formatCount(totals.bottleCount, 'bottle'),
    formatCount(totals.diaperCount, 'diaper'),
    formatCount(totals.sleepCount, 'sleep'),
  ].join(', ');
  return (
    <Card gap={8}>
      <Row wraps justify="space-between">
        <Text variant="label">Today</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            formatCount(totals.feedCount, 'feed'),
            showsPumping && totals.pumpedMl > 0 && `${formatVolume(totals.pumpedMl)} pumped`,
            totals.nursingSeconds > 0 && `${formatCompactDuration(totals.nursingSeconds)} nursing`,
          ])}
        </Text>
      </Row>
      <View accessible role="img" aria-label={`Timeline of today: ${description}`}>
        <View style={[styles.track, { backgroundColor: surfaceMuted }]}>
          {TIMELINE_TYPES.flatMap((type) => blocks.filter((block) => block.type === type)).map(
            (block, index) => (
              <Mark key={index} {...block} />
            ),
          )}
          <NowLine />
        </View>
        <Row gap={0}>
          {AXIS_HOURS.map((hour) => (
            <Text
              key={hour}
              variant="micro"
              color="textMuted"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={[styles.hour, hour > 0 && styles.centeredHour]}
            >
              {formatHour(hour)}
            </Text>
          ))}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 24, marginTop: 2, marginBottom: 17, borderRadius: 6 },
  block: { position: 'absolute', top: 0, bottom: 0, minWidth: 5, borderRadius: 3 },
  sleep: { borderRadius: 5 },
  dot: { position: 'absolute', top: 29, width: 6, height: 6, borderRadius: RADIUS.pill },
  nowLine: { position: 'absolute', top: -2, width: 2, height: 38, borderRadius: RADIUS.pill },
  hour: { width: '25%' },
  centeredHour: { left: '-12.5%', textAlign: 'center' },
});
