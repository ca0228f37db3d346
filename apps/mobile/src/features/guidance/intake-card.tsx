import {
  calculateTotals,
  DAY_MS,
  describeLatestWeight,
  getIntakeGuidance,
  MINUTE_MS,
  type Baby,
  type GrowthEntry,
  type IntakeGuidance,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SourceLink } from './source-links';
import { useCurrentMinute, useToday } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { IconBadge } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact, useTextScaledSize } from '../../ui/theme/theme';
import { RADIUS, TYPOGRAPHY } from '../../ui/theme/tokens';
import { useBabies } from '../babies/babies-provider';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useEntries } from '../entries/use-entries';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { useFormatter } from '../forms/use-formatter';

const MIN_TILE_WIDTH = 76;
const COUNTED_TYPES = ['feed', 'bottle', 'diaper'] as const;

interface CountTileProps {
  label: string;
  /** Null when nothing of the kind was logged. */
  count: number | null;
  guideText: string;
}

/** The tile is never tinted, because red or green would read as a verdict. */
function CountTile({ label, count, guideText }: CountTileProps): ReactNode {
  const { background } = useColors();
  const isCompact = useIsCompact();
  const flexBasis = useTextScaledSize(MIN_TILE_WIDTH);
  const countText = count === null ? 'Not recorded' : String(count);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${countText}. Guide: ${guideText}`}
      align="center"
      style={[styles.tile, { backgroundColor: background, flexBasis }]}
    >
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Column justify="center" style={styles.count}>
        <Text variant={count === null ? 'captionStrong' : 'title'} align="center">
          {countText}
        </Text>
      </Column>
      <Text variant={isCompact ? 'micro' : 'caption'} color="textMuted" align="center">
        Guide: {guideText}
      </Text>
    </Column>
  );
}

function WeightRow({ baby, entries }: { baby: Baby; entries: GrowthEntry[] }): ReactNode {
  const { changeLabel, weightLabel } = describeLatestWeight(baby.payload, entries, useFormatter());
  return (
    <Row
      accessible
      role="group"
      aria-label={[changeLabel, weightLabel].filter(Boolean).join(', ')}
      gap={12}
    >
      <IconBadge glyph={ENTRY_KINDS.growth.icon} tone="growth" size={36} />
      <Column flex={1}>
        <Text variant="labelSmall">{changeLabel}</Text>
        {weightLabel !== null && (
          <Text variant="caption" color="textMuted">
            {weightLabel}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function IntakeSummary({ baby, guidance }: { baby: Baby; guidance: IntakeGuidance }): ReactNode {
  const trackedTypes = useTrackedTypes();
  const endTime = useCurrentMinute() + MINUTE_MS;
  const entries = useEntries({
    types: COUNTED_TYPES,
    startTime: endTime - DAY_MS,
    endTime,
  });
  const growthEntries = useEntries({ types: ['growth'] });
  if (entries === undefined || growthEntries === undefined) {
    return null;
  }
  const { feedCount, diaperCount, wetCount, dirtyCount } = calculateTotals(entries);
  const { dayOfLife, usualFeedCount, minWetCount, minDirtyCount, note, source } = guidance;
  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Text variant="label" role="heading">
          Is {baby.payload.name} getting enough?
        </Text>
        <Text variant="caption" color="textMuted">
          Last 24 hours · day {dayOfLife} of life
        </Text>
      </Column>
      <Row wraps align="stretch">
        {(trackedTypes.includes('feed') || trackedTypes.includes('bottle')) && (
          <CountTile
            label="Feeds"
            count={feedCount > 0 ? feedCount : null}
            guideText={`${usualFeedCount.min}–${usualFeedCount.max}`}
          />
        )}
        {trackedTypes.includes('diaper') && (
          <>
            <CountTile
              label="Wet"
              count={diaperCount > 0 ? wetCount : null}
              guideText={`${minWetCount}+`}
            />
            <CountTile
              label="Dirty"
              count={diaperCount > 0 ? dirtyCount : null}
              guideText={`${minDirtyCount}+`}
            />
          </>
        )}
      </Row>
      {trackedTypes.includes('growth') && <WeightRow baby={baby} entries={growthEntries} />}
      <Column>
        <Text variant="caption" color="textMuted">
          The guide is for healthy, full-term babies. {note}
        </Text>
        <Row wraps justify="space-between">
          <Button
            variant="plain"
            label="Warning signs"
            icon={Stethoscope}
            onPress={() => router.navigate('/warning-signs')}
          />
          <SourceLink source={source} />
        </Row>
      </Column>
    </Card>
  );
}

/** Shown only in the active baby's first six weeks, and only if something that it counts is tracked. */
export function IntakeCard(): ReactNode {
  const { activeBaby } = useBabies();
  const guidance = getIntakeGuidance(activeBaby.payload.birthDate, useToday());
  const trackedTypes = useTrackedTypes();
  const hasCounts = COUNTED_TYPES.some((type) => trackedTypes.includes(type));
  return (
    hasCounts &&
    guidance && <IntakeSummary key={activeBaby.id} baby={activeBaby} guidance={guidance} />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  tile: { flexGrow: 1, paddingVertical: 10, borderRadius: RADIUS.control },
  count: { flexGrow: 1, minHeight: TYPOGRAPHY.title.lineHeight, paddingHorizontal: 6 },
});
