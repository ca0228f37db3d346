import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  COLORS,
  MAX_FONT_SCALE,
  type Activity,
  type ActivityColors,
  type Colors,
  type ColorScheme,
} from './tokens';

const MIN_REGULAR_WIDTH = 360;

/** A color for text or an icon. An activity stands for its `strong` color. */
export type ForegroundColor = 'text' | 'textMuted' | 'primary' | 'onPrimary' | 'danger' | Activity;

/** A family of colors: an activity's, the danger colors or the neutral ones. */
export type Tone = Activity | 'neutral' | 'danger';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}

export function useForegroundColor(name: ForegroundColor): string {
  const color = useColors()[name];
  return typeof color === 'string' ? color : color.strong;
}

export function useToneColors(tone: Tone): ActivityColors {
  const colors = useColors();
  if (tone === 'neutral') {
    return { tint: colors.surfaceMuted, accent: colors.textMuted, strong: colors.primary };
  }
  if (tone === 'danger') {
    return { tint: colors.dangerTint, accent: colors.danger, strong: colors.danger };
  }
  return colors[tone];
}

export function getToneForeground(tone: Tone): ForegroundColor {
  return tone === 'neutral' ? 'primary' : tone;
}

/** True on a narrow phone or with large text, where side-by-side content needs to be tighter. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Returns `size` scaled as text is, for a width that must hold some text. */
export function useTextScaledSize(size: number): number {
  return size * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
