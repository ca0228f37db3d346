import {
  assessGrowthMeasurement,
  describeGrowthAssessment,
  findPrimaryMeasurement,
  formatGrowthValue,
  GROWTH_INDICATOR_LABELS,
  joinDetails,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMeasurementDateFormat } from './use-measurement-date-format';
import { StatCard } from '../../ui/layout/card';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { useBabies } from '../babies/babies-provider';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useLatestEntry } from '../entries/use-entries';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { useFormatter } from '../forms/use-formatter';

const { label, icon, tone } = ENTRY_KINDS.growth;

function openGrowthScreen(): void {
  router.navigate('/growth');
}

/** The latest growth entry, for Today. */
export function GrowthCard(): ReactNode {
  const { activeBaby } = useBabies();
  const formatter = useFormatter();
  const formatMeasurementDate = useMeasurementDateFormat();
  const isTracked = useTrackedTypes().includes('growth');
  const entry = useLatestEntry(['growth']);
  if (entry === undefined || !isTracked) {
    return null;
  }
  const cardProps = { label, icon, tone, onPress: openGrowthScreen };
  const measurement = entry && findPrimaryMeasurement(entry.payload);
  if (measurement === null) {
    return <StatCard {...cardProps} value="None yet" detail="Add a measurement" />;
  }
  const { indicator, value, date } = measurement;
  const assessment = assessGrowthMeasurement(activeBaby.payload, measurement);
  return (
    <StatCard
      {...cardProps}
      value={formatGrowthValue(indicator, value, formatter)}
      detail={joinDetails([
        indicator !== 'weight' && GROWTH_INDICATOR_LABELS[indicator],
        describeGrowthAssessment(assessment, formatter)?.label,
        formatMeasurementDate(date),
      ])}
    />
  );
}

export function GrowthLink(): ReactNode {
  const isTracked = useTrackedTypes().includes('growth');
  return (
    isTracked && (
      <ListGroup>
        <ListRow
          title={label}
          detail="Weight, height and head size"
          icon={icon}
          tone={tone}
          onPress={openGrowthScreen}
        />
      </ListGroup>
    )
  );
}
