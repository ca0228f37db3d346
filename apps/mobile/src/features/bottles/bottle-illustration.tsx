import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { Artwork } from '../../ui/art/artwork';
import { useAppColorScheme, useColors, useIsCompact } from '../../ui/theme/theme';

const GLASS_PATH = 'M26 54h48q14 6 14 22v88q0 18-18 18H30q-18 0-18-18V76q0-16 14-22z';
const CAPACITY_ML = 180;
const EMPTY_LEVEL = 182;
const FULL_LEVEL = 64;
const MILK_COLORS = { light: '#FFFFFF', dark: '#B9A98C' };

/** A bottle whose milk level follows `amountMl`. */
export function BottleIllustration({ amountMl }: { amountMl: number }): ReactNode {
  const { bottle, surface } = useColors();
  const milkColor = MILK_COLORS[useAppColorScheme()];
  const width = useIsCompact() ? 80 : 104;
  const clipId = useId();
  const level = EMPTY_LEVEL - Math.min(1, amountMl / CAPACITY_ML) * (EMPTY_LEVEL - FULL_LEVEL);
  return (
    <Artwork width={width} height={width * 1.86} viewBox="0 0 100 186">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={GLASS_PATH} />
        </ClipPath>
      </Defs>
      <Path d="M43 9a7 7 0 0 1 14 0v9c10 4 16 10 16 20H27c0-10 6-16 16-20z" fill={bottle.accent} />
      <Path d={GLASS_PATH} fill={surface} opacity={0.45} />
      <G clipPath={`url(#${clipId})`}>
        <Path d={`M10 ${level}q20-6 40 0t40 0V186H10z`} fill={milkColor} />
      </G>
      <G fill="none" stroke={bottle.strong} strokeWidth={2.4} strokeLinecap="round">
        <Path d={GLASS_PATH} />
        <Path d="M69 80h18M74 104h13M69 128h18M74 152h13" />
      </G>
      <Rect transform="translate(19 37)" width={62} height={18} rx={7} fill={bottle.strong} />
    </Artwork>
  );
}
