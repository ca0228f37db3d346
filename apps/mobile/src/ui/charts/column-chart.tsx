import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAxisFraction } from './axis';
import {
  ChartText,
  getAxisPercent,
  HorizontalLabels,
  VerticalLabels,
  type LabelRow,
} from './axis-labels';
import type { PlotAxes } from './plot';
import { Scrubber } from './scrubber';
import { Column, Row } from '../layout/stacks';
import { Text } from '../text';
import { useToneColors } from '../theme/theme';
import { RADIUS, type Activity } from '../theme/tokens';

export interface ColumnDescription {
  /** "Thu, Jan 7". */
  name: string;
  /** "369 ml". */
  title: string;
  detail: string;
}

export function ColumnReadout({ name, title, detail }: ColumnDescription): ReactNode {
  return (
    <Column accessible gap={2}>
      <Row justify="space-between">
        <Text variant="labelSmall">{name}</Text>
        <Text variant="labelSmall" align="right">
          {title}
        </Text>
      </Row>
      {detail !== '' && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Column>
  );
}

/** The spacers keep the pill over the column at `fraction` and within the chart at any text length. */
function Tooltip({
  text,
  fraction,
  color,
}: {
  text: string;
  fraction: number;
  color: string;
}): ReactNode {
  return (
    <Row aria-hidden gap={0} style={styles.tooltip}>
      <View style={{ flex: fraction }} />
      <View style={[styles.pill, { backgroundColor: color }]}>
        <ChartText color="onPrimary">{text}</ChartText>
      </View>
      <View style={{ flex: 1 - fraction }} />
    </Row>
  );
}

interface ColumnChartProps<Day> extends PlotAxes {
  /** The chart's text alternative. */
  label: string;
  tone: Activity;
  height: number;
  columns: Day[];
  describeColumn: (day: Day) => ColumnDescription;
  /** Lines of figures below the labels of `xAxis`. */
  figureRows?: LabelRow[];
  /** The plot. It does not depend on the selection, so a touch does not redraw its canvas. */
  children: ReactNode;
}

/** The axes and the selection of a chart with a column a day. `xAxis` is from `buildColumnAxis`. */
export function ColumnChart<Day extends { date: string }>({
  label,
  tone,
  height,
  xAxis,
  yAxis,
  columns,
  describeColumn,
  figureRows = [],
  children,
}: ColumnChartProps<Day>): ReactNode {
  const { tint, strong } = useToneColors(tone);
  const [touchedDate, setTouchedDate] = useState<string>();
  const selectedDay = columns.find(({ date }) => date === touchedDate) ?? columns.at(-1);
  if (selectedDay === undefined) {
    return null;
  }
  const isTouched = selectedDay.date === touchedDate;
  const selectedIndex = columns.indexOf(selectedDay);
  const { name, title, detail } = describeColumn(selectedDay);
  return (
    <View>
      <Row gap={0} align="stretch" style={styles.plotRow}>
        <VerticalLabels axis={yAxis} />
        <Scrubber
          label={label}
          height={height}
          fractions={columns.map((_, index) => getAxisFraction(xAxis, index))}
          selectedIndex={selectedIndex}
          valueText={[name, title, detail].filter(Boolean).join(', ')}
          onSelect={(index) => setTouchedDate(columns[index]?.date)}
        >
          {isTouched && (
            <View
              style={[
                styles.highlight,
                {
                  left: getAxisPercent(xAxis, selectedIndex - 0.5),
                  width: `${100 / columns.length}%`,
                  backgroundColor: tint,
                },
              ]}
            />
          )}
          {children}
          {isTouched && (
            <Tooltip text={title} fraction={getAxisFraction(xAxis, selectedIndex)} color={strong} />
          )}
        </Scrubber>
      </Row>
      <HorizontalLabels axis={xAxis} ticks={xAxis.ticks} />
      {figureRows.map((row, index) => (
        <HorizontalLabels key={index} axis={xAxis} {...row} />
      ))}
      {isTouched && (
        <View style={[styles.readout, { backgroundColor: tint }]}>
          <ColumnReadout name={name} title={title} detail={detail} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plotRow: { marginTop: 20, marginBottom: 6 },
  highlight: { position: 'absolute', top: -10, bottom: -4, borderRadius: 8 },
  tooltip: { position: 'absolute', left: -4, right: -4, bottom: '100%', marginBottom: 4 },
  pill: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill },
  readout: {
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
