import { formatCount, type SkippedRow } from '@baby-tracker/domain';
import { usePreventRemove } from 'expo-router/react-navigation';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { ScreenList } from '../../ui/layout/screen-list';
import { Text } from '../../ui/text';

export function SkippedRowsLink({
  rowCount,
  onPress,
}: {
  rowCount: number;
  onPress: () => void;
}): ReactNode {
  return (
    rowCount > 0 && (
      <ListRow
        icon={ListX}
        tone="bottle"
        title={`${formatCount(rowCount, 'row')} skipped`}
        detail="See which, and why"
        onPress={onPress}
      />
    )
  );
}

export function SkippedRowList({
  rows,
  onClose,
}: {
  rows: SkippedRow[];
  onClose: () => void;
}): ReactNode {
  // Every way of going back returns to the import instead of leaving it.
  usePreventRemove(true, onClose);
  return (
    <Screen header={<StackHeader title="Skipped rows" />} isScrollable={false}>
      <ScreenList
        data={rows}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.introduction}>
            These rows can’t be imported. You can log them by hand, or correct the file and import
            it again.
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListGroup isStart={index === 0} isEnd={index === rows.length - 1}>
            <ListRow title={item.reason} detail={`Line ${item.lineNumber} · ${item.fileName}`} />
          </ListGroup>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 4, paddingBottom: 16 },
});
