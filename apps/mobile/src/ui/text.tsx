import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { attachUnits } from './attach-units';
import { useForegroundColor, type ForegroundColor } from './theme/theme';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from './theme/tokens';

/** Digits that are already this large would overflow the screen if they doubled. */
const MAX_SCALED_FONT_SIZE = 76;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize);
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const foregroundColor = useForegroundColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: foregroundColor, textAlign: align, flexShrink: 1 },
        style,
      ]}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </NativeText>
  );
}
