import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MetricStyle } from './metric-styles';
import { ColumnReadout, type ColumnDescription } from '../../ui/charts/column-chart';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Card, CardLabel } from '../../ui/layout/card';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { TOUCH_TARGET } from '../../ui/theme/tokens';

interface DailyFiguresProps<Day> {
  days: Day[];
  describeDay: (day: Day) => ColumnDescription;
}

/** Newest first. */
function DailyFigures<Day>({ days, describeDay }: DailyFiguresProps<Day>): ReactNode {
  const { border } = useColors();
  const descriptions = days.map(describeDay).reverse();
  return (
    <View role="list">
      {descriptions.map((day) => (
        <View key={day.name} role="listitem" style={[styles.day, { borderColor: border }]}>
          <ColumnReadout {...day} />
        </View>
      ))}
    </View>
  );
}

interface TrendCardProps<Day> extends DailyFiguresProps<Day>, MetricStyle {
  /** Shown beside `label`. */
  caption?: string;
  headline: ReactNode;
  /** The chart and its legend. */
  children: ReactNode;
}

/** A card that switches between its chart and the same days as a list. */
export function TrendCard<Day>({
  label,
  icon,
  tone,
  caption,
  headline,
  children,
  ...figuresProps
}: TrendCardProps<Day>): ReactNode {
  const [showsFigures, setShowsFigures] = useState(false);
  return (
    <Card gap={8}>
      <Row>
        <Row wraps flex={1} style={styles.title}>
          <CardLabel icon={icon} tone={tone} label={label} />
          {caption !== undefined && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </Row>
        <Touchable
          label={`${showsFigures ? 'Chart' : 'Daily figures'}: ${label}`}
          onPress={() => setShowsFigures(!showsFigures)}
          style={styles.toggle}
        >
          <Icon glyph={showsFigures ? ChartColumns : List} size={18} color="textMuted" />
        </Touchable>
      </Row>
      {headline}
      {showsFigures ? <DailyFigures {...figuresProps} /> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { rowGap: 0 },
  // The negative margin lets the target overlap the card's padding.
  toggle: {
    width: TOUCH_TARGET.minimum,
    height: TOUCH_TARGET.minimum,
    margin: -14,
    marginLeft: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { paddingVertical: 10, borderTopWidth: 1 },
});
