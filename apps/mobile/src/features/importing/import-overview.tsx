import { ENTRY_TYPES, formatDateRange } from '@baby-tracker/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ImportDraft } from './use-import-flow';
import { IconBadge } from '../../ui/icon';
import { Card, CardLabel, HeroCard } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useTextScaledSize } from '../../ui/theme/theme';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { formatEntryCount } from '../entries/format-entry-count';
import { useFormatter } from '../forms/use-formatter';

const MIN_COUNT_WIDTH = 120;

/** What the files hold: their app, date span and counts by type. */
export function ImportOverview({ parsedImport, summary }: ImportDraft): ReactNode {
  const formatter = useFormatter();
  const minWidth = useTextScaledSize(MIN_COUNT_WIDTH);
  const types = ENTRY_TYPES.filter((type) => type in summary.countsByType);
  return (
    <>
      <HeroCard tone="sleep">
        <CardLabel
          icon={FileSpreadsheet}
          tone="sleep"
          label={`From ${parsedImport.appNames.join(' and ')}`}
        />
        <Text variant="display" role="heading">
          {formatEntryCount(parsedImport.entries.length, formatter)}
        </Text>
        <Text color="textMuted">
          {summary.dateRange
            ? formatDateRange(summary.dateRange, formatter)
            : 'None of the rows can be imported.'}
        </Text>
      </HeroCard>
      {types.length > 0 && (
        <Card gap={0} style={styles.counts}>
          {types.map((type) => (
            <Row key={type} accessible style={[styles.count, { minWidth }]}>
              <IconBadge glyph={ENTRY_KINDS[type].icon} tone={ENTRY_KINDS[type].tone} size={36} />
              <Column>
                <Text variant="label">
                  {formatter.formatNumber(summary.countsByType[type] ?? 0)}
                </Text>
                <Text variant="caption" color="textMuted">
                  {ENTRY_KINDS[type][summary.countsByType[type] === 1 ? 'label' : 'groupLabel']}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 10 },
  count: { width: '50%', paddingVertical: 6 },
});
