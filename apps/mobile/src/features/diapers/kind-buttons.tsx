import { DIAPER_KIND_LABELS, DIAPER_KINDS, type DiaperKind } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sticker } from '../../ui/art/sticker';
import type { StickerName } from '../../ui/art/sticker-drawings';
import { Touchable } from '../../ui/controls/touchable';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

const KIND_STICKERS: Record<DiaperKind, StickerName[]> = {
  wet: ['drop'],
  dirty: ['stool'],
  both: ['drop', 'stool'],
};

export function KindButtons({
  selectedKind,
  onSelect,
}: {
  selectedKind: DiaperKind | undefined;
  onSelect: (kind: DiaperKind) => unknown;
}): ReactNode {
  const { surface, diaper } = useColors();
  const stickerSize = useIsCompact() ? 48 : 66;
  return (
    <Row gap={12} align="stretch" role="radiogroup" aria-label="Kind of diaper">
      {DIAPER_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          label={DIAPER_KIND_LABELS[kind]}
          aria-checked={kind === selectedKind}
          onPress={() => onSelect(kind)}
          style={[
            styles.button,
            {
              backgroundColor: surface,
              borderColor: kind === selectedKind ? diaper.strong : surface,
            },
          ]}
        >
          <Row gap={0} style={{ height: stickerSize }}>
            {KIND_STICKERS[kind].map((name) => (
              <View key={name} style={styles.sticker}>
                <Sticker name={name} size={kind === 'both' ? stickerSize * 0.8 : stickerSize} />
              </View>
            ))}
          </Row>
          <Text variant="label">{DIAPER_KIND_LABELS[kind]}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  sticker: { marginHorizontal: -7 },
});
