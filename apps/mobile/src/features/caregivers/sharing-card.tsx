import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sticker } from '../../ui/art/sticker';
import { HeroCard } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';

export function SharingCard({ title, detail }: { title: string; detail: string }): ReactNode {
  const isCompact = useIsCompact();
  const stickerSize = isCompact ? 52 : 84;
  return (
    <HeroCard tone="sleep">
      <Row gap={0}>
        <Sticker name="bear" size={stickerSize} />
        <View style={{ marginLeft: -stickerSize / 4 }}>
          <Sticker name="bunny" size={stickerSize} />
        </View>
      </Row>
      <Column gap={4}>
        <Text variant={isCompact ? 'heading' : 'title'} role="heading">
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="textMuted">
          {detail}
        </Text>
      </Column>
    </HeroCard>
  );
}
