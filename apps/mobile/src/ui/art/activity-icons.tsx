import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { GlyphProps } from '../icon';

function GlyphCanvas({
  size,
  color,
  strokeWidth,
  children,
}: GlyphProps & { children: ReactNode }): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}

export function FeedIcon(props: GlyphProps): ReactNode {
  return (
    <GlyphCanvas {...props}>
      <Circle cx={11} cy={5.2} r={2.9} />
      <Circle cx={15.6} cy={13.3} r={2.1} />
      <Path d="M8 10.2c-2.3 1.1-3.6 3.1-3.6 5.3 0 3.5 3.2 6 7.4 6 3.9 0 7-1.9 7.8-5" />
      <Path d="M8.4 14.8c.6 1.9 2.4 3 5 3" />
    </GlyphCanvas>
  );
}

export function BottleIcon(props: GlyphProps): ReactNode {
  return (
    <GlyphCanvas {...props}>
      <Path d="M10.8 4.6V3.4a1.2 1.2 0 0 1 2.4 0v1.2c1.3.5 2 1.4 2 2.6H8.8c0-1.2.7-2.1 2-2.6z" />
      <Rect transform="translate(7 7.2)" width={10} height={3} rx={1} />
      <Path d="M7.8 10.2v9.3a2.3 2.3 0 0 0 2.3 2.3h3.8a2.3 2.3 0 0 0 2.3-2.3v-9.3M13.2 14.2h3M13.2 17.6h3" />
    </GlyphCanvas>
  );
}

export function PumpIcon(props: GlyphProps): ReactNode {
  return (
    <GlyphCanvas {...props}>
      <Ellipse cx={7} cy={6.4} rx={1.9} ry={5} transform="rotate(32 7 6.4)" />
      <Path d="M9.9 2.4c1.2 3.4 2.4 5.2 6.6 6.1V12M4.7 10.8c3.2-.6 5.4-.6 7.8 .2v1" />
      <Path d="M12.5 12c-1.5.7-2.3 1.8-2.3 3.4v4.1a2.2 2.2 0 0 0 2.2 2.2h4.2a2.2 2.2 0 0 0 2.2-2.2v-4.1c0-1.6-.8-2.7-2.3-3.4zM10.2 17.3c3-1.2 5.6 1.2 8.6 0" />
    </GlyphCanvas>
  );
}

export function DiaperIcon(props: GlyphProps): ReactNode {
  return (
    <GlyphCanvas {...props}>
      <Path d="M3 7a1.5 1.5 0 0 1 1.5-1.5h15A1.5 1.5 0 0 1 21 7v3.5a9 9 0 0 1-18 0zM3 9.3h4M17 9.3h4M3.4 13c3.6 0 5.8 2.4 5.8 6M20.6 13c-3.6 0-5.8 2.4-5.8 6" />
    </GlyphCanvas>
  );
}
