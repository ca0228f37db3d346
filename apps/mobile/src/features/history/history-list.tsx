import {
  calculateTotals,
  formatCompactDuration,
  formatCount,
  joinDetails,
  type Entry,
} from '@baby-tracker/domain';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HistoryRow } from './history-row';
import type { HistoryDay } from './read-history-page';
import { useToday } from '../../services/use-clock';
import { useSetOpenRow } from '../../ui/controls/swipe-actions';
import { ListGroup } from '../../ui/layout/list';
import { ScreenList } from '../../ui/layout/screen-list';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useFormatter } from '../forms/use-formatter';

const MAX_TOTAL_COUNT = 3;

type HistoryItem =
  | ({ kind: 'day' } & HistoryDay)
  | { kind: 'entry'; entry: Entry; isStart: boolean; isEnd: boolean };

function DayHeader({ date, entries }: HistoryDay): ReactNode {
  const { formatRelativeDate, formatVolume } = useFormatter();
  const totals = calculateTotals(entries);
  // In order of importance. A filter leaves room for the later ones.
  const totalTexts = [
    totals.feedCount > 0 && formatCount(totals.feedCount, 'feed'),
    totals.diaperCount > 0 && formatCount(totals.diaperCount, 'diaper'),
    totals.pumpedMl > 0 && `${formatVolume(totals.pumpedMl)} pumped`,
    totals.nursingSeconds > 0 && `${formatCompactDuration(totals.nursingSeconds)} nursing`,
    totals.bottleMl > 0 && `${formatVolume(totals.bottleMl)} by bottle`,
    totals.sleepSeconds > 0 && `${formatCompactDuration(totals.sleepSeconds)} asleep`,
    totals.diaperCount > 0 && `${totals.wetCount} wet, ${totals.dirtyCount} dirty`,
  ].filter(Boolean);
  return (
    <Row wraps justify="space-between" align="baseline" style={styles.dayHeader}>
      <Text variant="heading" role="heading">
        {formatRelativeDate(date, useToday())}
      </Text>
      <Text variant="caption" color="textMuted">
        {joinDetails(totalTexts.slice(0, MAX_TOTAL_COUNT))}
      </Text>
    </Row>
  );
}

function buildItems(day: HistoryDay): HistoryItem[] {
  const entryItems = day.entries.map((entry, index): HistoryItem => ({
    kind: 'entry',
    entry,
    isStart: index === 0,
    isEnd: index === day.entries.length - 1,
  }));
  return [{ kind: 'day', ...day }, ...entryItems];
}

export function HistoryList({
  days,
  onEndReached,
}: {
  days: HistoryDay[];
  onEndReached: () => void;
}): ReactNode {
  const items = useMemo(() => days.flatMap(buildItems), [days]);
  const setOpenRow = useSetOpenRow();
  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }): ReactElement =>
      item.kind === 'day' ? (
        <DayHeader {...item} />
      ) : (
        <ListGroup isStart={item.isStart} isEnd={item.isEnd}>
          <HistoryRow entry={item.entry} setOpenRow={setOpenRow} />
        </ListGroup>
      ),
    [setOpenRow],
  );
  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.kind === 'day' ? item.date : item.entry.id)}
      getItemType={(item) => item.kind}
      onScrollBeginDrag={() => setOpenRow(null)}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { rowGap: 0, paddingTop: 14, paddingBottom: 10 },
});
