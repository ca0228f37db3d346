import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';

import { getAxisFraction, type Axis, type AxisTick } from './axis';
import { Row } from '../layout/stacks';
import { Text, type TextProps } from '../text';
import type { ForegroundColor } from '../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../theme/tokens';

const GUTTER_WIDTH = 38;
/** A label is centered on its position within a box of this size, which is larger than any label. */
const LABEL_BOX = { width: 64, height: 24 };

export function getAxisPercent(axis: Axis, value: number): DimensionValue {
  return `${100 * getAxisFraction(axis, value)}%`;
}

/** Native text follows the font size setting and has every locale's glyphs, unlike a Skia font. */
export function ChartText(props: TextProps): ReactNode {
  return (
    <Text
      variant="micro"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...props}
    />
  );
}

/** The space for labels beside a plot, which grows with their font size. */
export function Gutter({
  width = GUTTER_WIDTH,
  children,
}: {
  width?: number;
  children?: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <View style={{ width: width * Math.min(fontScale, MAX_BAR_FONT_SCALE) }}>{children}</View>;
}

/** The labels beside a plot. It must be stretched to the plot's height. */
export function VerticalLabels({ axis, width }: { axis: Axis; width?: number }): ReactNode {
  return (
    <Row aria-hidden align="stretch">
      <Gutter width={width}>
        {axis.ticks.map(({ value, label }) => (
          <View key={value} style={[styles.verticalLabel, { bottom: getAxisPercent(axis, value) }]}>
            <ChartText>{label}</ChartText>
          </View>
        ))}
      </Gutter>
    </Row>
  );
}

export interface LabelRow {
  /** Shown in the gutter, such as the unit of the figures. */
  heading?: string;
  ticks: AxisTick[];
  color?: ForegroundColor;
}

/** One line of labels below a plot. */
export function HorizontalLabels({
  axis,
  heading,
  ticks,
  color = 'textMuted',
}: LabelRow & { axis: Axis }): ReactNode {
  return (
    <Row aria-hidden gap={0}>
      <Gutter>
        <ChartText>{heading}</ChartText>
      </Gutter>
      <View style={styles.horizontalLabels}>
        {ticks.map(({ value, label }) => (
          <View key={value} style={[styles.horizontalLabel, { left: getAxisPercent(axis, value) }]}>
            <ChartText color={color}>{label}</ChartText>
          </View>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  verticalLabel: {
    position: 'absolute',
    ...LABEL_BOX,
    marginBottom: -LABEL_BOX.height / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  horizontalLabels: { flex: 1, height: 19, justifyContent: 'center' },
  horizontalLabel: {
    position: 'absolute',
    width: LABEL_BOX.width,
    marginLeft: -LABEL_BOX.width / 2,
    alignItems: 'center',
  },
});
