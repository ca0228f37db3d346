import type { ReactNode } from 'react';

import { Column } from './layout/stacks';
import { Text } from './text';
import { getToneForeground, useToneColors, type Tone } from './theme/theme';

/** A circle with the first letter of `name`. */
export function Avatar({
  name,
  tone = 'neutral',
  size = 44,
}: {
  name: string;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { tint } = useToneColors(tone);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: tint }}
    >
      <Text
        variant="heading"
        color={getToneForeground(tone)}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {Array.from(name)[0]?.toUpperCase()}
      </Text>
    </Column>
  );
}
