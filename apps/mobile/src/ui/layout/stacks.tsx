import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import type { Spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** The share of the parent row's width that this stack takes. */
  flex?: number;
}

export function Column({ gap = 0, align, justify, flex, style, ...props }: StackProps): ReactNode {
  return (
    <View {...props} style={[{ gap, alignItems: align, justifyContent: justify, flex }, style]} />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wraps = false,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** Takes the free height of a screen and centers its children in it. */
export function Centered({ style, ...props }: StackProps): ReactNode {
  return <Column align="center" justify="center" {...props} style={[{ flexGrow: 1 }, style]} />;
}
