import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sticker } from '../../ui/art/sticker';
import { HeroCard } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';

export function SharingCard({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children?: ReactNode;
}): ReactNode {
  const stickerSize = useIsCompact() ? 52 : 68;
  return (
    <HeroCard tone="sleep">
      <Row>
        <Column flex={1} gap={4}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Column>
        <Sticker name="bear" size={stickerSize} />
        <View style={{ marginLeft: -stickerSize / 2.5, marginTop: stickerSize / 2 }}>
          <Sticker name="bunny" size={stickerSize} />
        </View>
      </Row>
      {children}
    </HeroCard>
  );
}
