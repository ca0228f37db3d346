import {
  describeTrendChange,
  describeTrendDay,
  formatTrendAverage,
  type TrendSeries,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useFormatter } from '../forms/use-formatter';

function Caption({ text }: { text: string | null }): ReactNode {
  return (
    Boolean(text) && (
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    )
  );
}

function Figure({ title, suffix }: { title: string; suffix: string }): ReactNode {
  return (
    <Text variant="title" style={styles.figure}>
      {title} <Caption text={suffix} />
    </Text>
  );
}

interface TrendHeadlineProps {
  series: TrendSeries;
  /** Names what the figure measures, where it is not a daily total: "between feeds". */
  suffix?: string;
}

/** The average and its change. Until a day is complete, today's figure stands in. */
export function TrendHeadline({ series, suffix }: TrendHeadlineProps): ReactNode {
  const formatter = useFormatter();
  const averageText = formatTrendAverage(series, formatter);
  if (averageText === null) {
    const today = series.days.find(
      ({ isToday, value, hasMissingVolume }) => isToday && value !== null && !hasMissingVolume,
    );
    return (
      <Column accessible gap={2}>
        {today && (
          <Figure
            title={describeTrendDay(series.metric, today, formatter).title}
            suffix={`${suffix ?? 'so far'} today`}
          />
        )}
        <Caption text="Your average starts after one complete day." />
      </Column>
    );
  }
  return (
    <Row accessible wraps justify="space-between" align="baseline" gap={2}>
      <Figure title={averageText} suffix={suffix ?? 'a day'} />
      <Caption text={describeTrendChange(series, formatter)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { marginRight: 8 },
});
