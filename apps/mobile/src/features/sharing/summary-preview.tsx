import type { Summary } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sticker } from '../../ui/art/sticker';
import { Centered, Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact, useToneColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

const MAX_HIGHLIGHT_COUNT = 3;
const MAX_WIDE_BAR_COUNT = 10;
const CHART_HEIGHTS = { compact: 32, regular: 68 };
/** Keeps the choices below from moving when the selection changes. */
const MIN_FRAME_HEIGHTS = { compact: 196, regular: 232 };

function Bars({ activity, title, caption, fractions }: Summary['charts'][number]): ReactNode {
  const { border } = useColors();
  const { accent } = useToneColors(activity);
  const height = CHART_HEIGHTS[useIsCompact() ? 'compact' : 'regular'];
  return (
    <Row
      accessible
      role="img"
      aria-label={`Chart of ${title}, ${caption}`}
      gap={fractions.length > MAX_WIDE_BAR_COUNT ? 2 : 12}
      align="flex-end"
      justify="space-around"
      style={{ height }}
    >
      {fractions.map((fraction, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            fraction === null
              ? { backgroundColor: border }
              : { backgroundColor: accent, height: fraction * height },
          ]}
        />
      ))}
    </Row>
  );
}

function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const { tint } = useToneColors('sleep');
  const minHeight = MIN_FRAME_HEIGHTS[useIsCompact() ? 'compact' : 'regular'];
  return <View style={[styles.frame, { minHeight, backgroundColor: tint }]}>{children}</View>;
}

/** A miniature of the PDF's first page. */
export function SummaryPreview({ summary }: { summary: Summary }): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  const [chart] = summary.charts;
  return (
    <PreviewFrame>
      <View
        style={[
          styles.page,
          {
            marginHorizontal: isCompact ? 14 : 30,
            backgroundColor: colors.surface,
            boxShadow: `0 4px 18px ${colors.shadow}`,
          },
        ]}
      >
        <Column gap={2}>
          <Text variant="heading" numberOfLines={1}>
            {summary.babyName}
          </Text>
          <Text variant="micro" color="textMuted">
            {summary.ageText} · {summary.dateRangeText}
          </Text>
        </Column>
        <Row wraps justify="space-between" align="flex-start">
          {summary.highlights.slice(0, MAX_HIGHLIGHT_COUNT).map(({ activity, value, label }) => (
            <View key={activity} accessible>
              <Text variant="heading" color={activity}>
                {value}
              </Text>
              <Text variant="micro" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </Row>
        {chart ? (
          <Bars {...chart} />
        ) : (
          summary.lists.map(({ title, items }) => (
            <Text key={title} variant="caption" numberOfLines={1}>
              {title}: {items.map(({ label }) => label).join(', ')}
            </Text>
          ))
        )}
      </View>
    </PreviewFrame>
  );
}

export function EmptyPreview({ message }: { message: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <PreviewFrame>
      <Centered gap={4} style={styles.emptyContent}>
        <Sticker name="cloud" size={isCompact ? 64 : 88} />
        <Text variant="heading" role="heading" align="center">
          Nothing to share yet
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Centered>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  page: {
    flexGrow: 1,
    gap: 12,
    marginTop: 22,
    padding: 16,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
  },
  bar: { flex: 1, maxWidth: 48, minHeight: 3, borderRadius: 5 },
  emptyContent: { padding: 20 },
});
