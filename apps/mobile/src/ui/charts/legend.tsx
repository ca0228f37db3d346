import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout/stacks';
import { Text } from '../text';
import { RADIUS } from '../theme/tokens';

export type LegendItem = { label: string } & ({ color: string } | { marker: string });

export function Legend({ items }: { items: LegendItem[] }): ReactNode {
  return (
    items.length > 0 && (
      <Row accessible wraps gap={4}>
        {items.map((item) => (
          <Row key={item.label} gap={4} style={styles.item}>
            {'color' in item ? (
              <View style={[styles.swatch, { backgroundColor: item.color }]} />
            ) : (
              <Text variant="captionStrong">{item.marker}</Text>
            )}
            <Text variant="caption" color="textMuted">
              {item.label}
            </Text>
          </Row>
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  item: { marginRight: 8 },
  swatch: { width: 9, height: 9, borderRadius: RADIUS.pill },
});
