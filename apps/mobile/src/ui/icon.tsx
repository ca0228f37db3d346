import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import {
  getToneForeground,
  useForegroundColor,
  useToneColors,
  type ForegroundColor,
  type Tone,
} from './theme/theme';

export interface GlyphProps {
  size: number;
  color: string;
  strokeWidth: number;
  fill: string;
}

/** An icon from `lucide-react-native/icons/NAME` or from `art/activity-icons`. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ForegroundColor;
  isFilled?: boolean;
}

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({
  glyph: GlyphComponent,
  size = 22,
  color = 'text',
  isFilled = false,
}: IconProps): ReactNode {
  const foregroundColor = useForegroundColor(color);
  return (
    <View aria-hidden>
      <GlyphComponent
        size={size}
        color={foregroundColor}
        strokeWidth={1.9}
        fill={isFilled ? foregroundColor : 'none'}
      />
    </View>
  );
}

interface IconBadgeProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  /** A circle by default. */
  borderRadius?: number;
}

export function IconBadge({
  glyph,
  tone = 'neutral',
  size = 44,
  borderRadius = size / 2,
}: IconBadgeProps): ReactNode {
  const { tint } = useToneColors(tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} size={size / 2} color={getToneForeground(tone)} />
    </View>
  );
}
