import type { Tokens } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { InlineTokens } from './markdown-inline';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useToneColors } from '../../ui/theme/theme';
import { RADIUS, SCREEN_PADDING, type Activity } from '../../ui/theme/tokens';

/** A narrower column would break words. */
const MIN_COLUMN_WIDTH = 104;

interface TableProps {
  table: Tokens.Table;
  tone: Activity;
}

function Cell({ cell, columnIndex }: { cell: Tokens.TableCell; columnIndex: number }): ReactNode {
  return (
    <Text role="cell" variant={columnIndex === 0 ? 'label' : 'body'} style={styles.cellText}>
      <InlineTokens tokens={cell.tokens} />
    </Text>
  );
}

function GridRows({ table, tone }: TableProps): ReactNode {
  const { border } = useColors();
  const { tint } = useToneColors(tone);
  return (
    <>
      <Row role="row" gap={12} align="flex-end" style={[styles.row, { backgroundColor: tint }]}>
        {table.header.map(({ tokens }, columnIndex) => (
          <Column key={columnIndex} flex={1}>
            <Text role="columnheader" variant="labelSmall" color={tone}>
              <InlineTokens tokens={tokens} />
            </Text>
          </Column>
        ))}
      </Row>
      {table.rows.map((cells, rowIndex) => (
        <Row
          key={rowIndex}
          role="row"
          gap={12}
          align="flex-start"
          style={[styles.row, rowIndex > 0 && styles.separator, { borderColor: border }]}
        >
          {cells.map((cell, columnIndex) => (
            <Column key={columnIndex} flex={1}>
              <Cell cell={cell} columnIndex={columnIndex} />
            </Column>
          ))}
        </Row>
      ))}
    </>
  );
}

/** Each cell has its own line below the name of its column, and a row's first cell is its title. */
function StackedRows({ table, tone }: TableProps): ReactNode {
  const { tint } = useToneColors(tone);
  return table.rows.map((cells, rowIndex) => (
    <Column key={rowIndex} role="rowgroup" gap={8} style={styles.stackedRow}>
      {cells.map((cell, columnIndex) => (
        <Column
          key={columnIndex}
          role="row"
          style={columnIndex === 0 ? [styles.row, { backgroundColor: tint }] : styles.stackedCell}
        >
          <Text
            role="rowheader"
            variant="captionStrong"
            color={columnIndex === 0 ? tone : 'textMuted'}
          >
            <InlineTokens tokens={table.header[columnIndex]?.tokens ?? []} />
          </Text>
          <Cell cell={cell} columnIndex={columnIndex} />
        </Column>
      ))}
    </Column>
  ));
}

export function MarkdownTable(props: TableProps): ReactNode {
  const { surface } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - 2 * SCREEN_PADDING) / props.table.header.length;
  const isStacked = columnWidth < MIN_COLUMN_WIDTH * fontScale;
  return (
    <Column role="table" style={[styles.table, { backgroundColor: surface }]}>
      {isStacked ? <StackedRows {...props} /> : <GridRows {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { borderRadius: RADIUS.control, overflow: 'hidden' },
  row: { paddingHorizontal: 14, paddingVertical: 12 },
  separator: { borderTopWidth: 1 },
  stackedRow: { paddingBottom: 12 },
  stackedCell: { paddingHorizontal: 14 },
  cellText: { fontSize: 15, lineHeight: 21 },
});
