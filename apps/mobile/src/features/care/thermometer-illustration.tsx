import { clampToLimits, type Limits } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Artwork } from '../../ui/art/artwork';
import { useColors, useIsCompact } from '../../ui/theme/theme';

const GLASS_PATH = 'M32 22a18 18 0 0 1 36 0v106a30 30 0 1 1-36 0z';
const SCALE_CELSIUS: Limits = { min: 34, max: 42 };
const EMPTY_LEVEL = 128;
const HEIGHT_PER_DEGREE = 13;

/** A thermometer whose column follows `celsius`. Its color is constant, so it judges no reading. */
export function ThermometerIllustration({ celsius }: { celsius: number | null }): ReactNode {
  const { feed, primary, surface } = useColors();
  const width = useIsCompact() ? 80 : 104;
  const degrees = clampToLimits(celsius ?? SCALE_CELSIUS.min, SCALE_CELSIUS) - SCALE_CELSIUS.min;
  const level = EMPTY_LEVEL - degrees * HEIGHT_PER_DEGREE;
  return (
    <Artwork width={width} height={width * 1.86} viewBox="0 0 100 186">
      <G stroke={primary} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={GLASS_PATH} fill={surface} />
        <Path d="M78 37h14M78 63h9M78 89h14M78 115h9" />
      </G>
      <Path d={`M50 152V${level}`} stroke={feed.accent} strokeWidth={16} strokeLinecap="round" />
      <Circle cx={50} cy={152} r={20} fill={feed.accent} />
    </Artwork>
  );
}
