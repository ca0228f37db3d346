import {
  compareGrowthEntries,
  GROWTH_INDICATOR_LABELS,
  GROWTH_INDICATORS,
  WHO_CREDIT,
  type GrowthIndicator,
} from '@baby-tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GrowthChartCard } from './growth-chart-card';
import { MeasurementRow } from './measurement-row';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { ScreenList } from '../../ui/layout/screen-list';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useBabies } from '../babies/babies-provider';
import { ActiveBabyChips } from '../babies/baby-chips';
import { openEntryForm } from '../entries/entry-kinds';
import { useEntries } from '../entries/use-entries';

const INDICATOR_OPTIONS = GROWTH_INDICATORS.map((value) => ({
  value,
  label: GROWTH_INDICATOR_LABELS[value],
}));

export function GrowthScreen(): ReactNode {
  const { activeBaby } = useBabies();
  const { birthDate, sex } = activeBaby.payload;
  const [indicator, setIndicator] = useState<GrowthIndicator>('weight');
  const storedEntries = useEntries({ types: ['growth'] });
  const entries = useMemo(
    () => storedEntries && [...storedEntries].sort(compareGrowthEntries).reverse(),
    [storedEntries],
  );
  const isEmpty = entries?.length === 0;
  const chart = entries && (
    <>
      <ActiveBabyChips />
      <GrowthChartCard baby={activeBaby} indicator={indicator} entries={entries} />
    </>
  );

  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <>
          <StackHeader title="Growth" tone="growth" />
          <SegmentedControl
            label="Chart"
            options={INDICATOR_OPTIONS}
            value={indicator}
            onChange={setIndicator}
          />
        </>
      }
      footer={
        <Button label="Add measurement" icon={Plus} onPress={() => openEntryForm('growth')} />
      }
    >
      {isEmpty && chart}
      {entries && !isEmpty && (
        <ScreenList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListGroup isStart={index === 0} isEnd={index === entries.length - 1}>
              <MeasurementRow entry={item} birthDate={birthDate} />
            </ListGroup>
          )}
          ListHeaderComponent={
            <Column gap={12} style={styles.header}>
              {chart}
            </Column>
          }
          ListFooterComponent={
            sex === null ? null : (
              <Text variant="caption" color="textMuted" align="center" style={styles.credit}>
                {WHO_CREDIT}
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2, paddingBottom: 12 },
  credit: { paddingTop: 12 },
});
