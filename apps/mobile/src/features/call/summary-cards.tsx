import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useTextScaledSize } from '../../ui/theme/theme';

/** Matches "Diapers: wet 6, dirty 3". */
const LABELED_LINE_PATTERN = /^(.+?): (.+)$/;

function SummaryLine({ line }: { line: string }): ReactNode {
  const { border } = useColors();
  const minWidth = useTextScaledSize(120);
  const [, label, value] = LABELED_LINE_PATTERN.exec(line) ?? [];
  if (label === undefined) {
    return (
      <Text selectable variant="caption" color="textMuted">
        {line}
      </Text>
    );
  }
  return (
    <Row wraps align="baseline" style={[styles.row, { borderColor: border }]}>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={[styles.value, { minWidth }]}>
        {value}
      </Text>
    </Row>
  );
}

function SummaryParagraph({ paragraph }: { paragraph: string }): ReactNode {
  const [heading, ...lines] = paragraph.split('\n');
  return (
    <Card gap={8}>
      <Text variant="label">{heading}</Text>
      {lines.map((line, index) => (
        <SummaryLine key={index} line={line} />
      ))}
    </Card>
  );
}

/** Lays out the text of `renderSummaryText`, with one card for each paragraph. */
export function SummaryCards({ summary }: { summary: string }): ReactNode {
  return (
    <Column gap={8}>
      {summary.split('\n\n').map((paragraph) => (
        <SummaryParagraph key={paragraph} paragraph={paragraph} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 8, borderTopWidth: 1 },
  label: { flex: 1, minWidth: 72 },
  value: { flex: 3 },
});
