import { useId, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { Artwork } from './artwork';
import { useAppColorScheme } from '../theme/theme';

const DISC_COLORS = { light: '#FCE2D6', dark: '#85594B' };

export function MotherAndBaby({ size }: { size: number }): ReactNode {
  const discColor = DISC_COLORS[useAppColorScheme()];
  const clipId = useId();
  return (
    <Artwork width={size} height={size} viewBox="0 0 300 300">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={150} cy={150} r={138} />
        </ClipPath>
      </Defs>
      <Circle cx={150} cy={150} r={138} fill={discColor} />
      <Circle cx={228} cy={78} r={26} fill="#F6CF73" />
      <G clipPath={`url(#${clipId})`}>
        <Path d="M120 134c-44-14-36-84 16-84 30 0 46 24 44 50z" fill="#45284A" />
        <Circle cx={95} cy={60} r={20} fill="#45284A" />
        <Path d="M46 300c-8-84 20-152 86-152 70 0 116 62 116 152z" fill="#E37C5D" />
        <Path d="M118 124h28v28q-14 14-28 0z" fill="#D49A78" />
        <Ellipse cx={143} cy={103} rx={34} ry={38} transform="rotate(16 143 103)" fill="#E6B08E" />
        <Path
          d="M104 108c-4-34 14-52 40-50 22 2 36 16 35 38-14-2-26-8-33-19-8 18-22 29-42 31z"
          fill="#45284A"
        />
        <G fill="none" stroke="#45284A" strokeWidth={2.6} strokeLinecap="round">
          <Path d="M132 108q5 6 12 2M157 114q5 5 11 1M142 127q5 4 11 2" />
        </G>
        <Ellipse cx={158} cy={219} rx={60} ry={33} transform="rotate(-22 158 219)" fill="#FFF6EA" />
        <Circle cx={196} cy={188} r={32} fill="#FFF6EA" />
        <Circle cx={194} cy={188} r={23} fill="#F0C2A2" />
        <G fill="none" stroke="#45284A" strokeWidth={2.2} strokeLinecap="round">
          <Path d="M181 187q3 4 8 2M197 191q4 4 8 1M195 167q-5 4 0 8" />
        </G>
        <Circle cx={204} cy={199} r={3.5} fill="#EE8A6B" opacity={0.6} />
        <Path
          d="M76 206c4 46 62 60 112 36"
          fill="none"
          stroke="#C75F42"
          strokeWidth={30}
          strokeLinecap="round"
        />
        <Path
          d="M188 242q14-6 22-15"
          fill="none"
          stroke="#E6B08E"
          strokeWidth={23}
          strokeLinecap="round"
        />
      </G>
      <G fill="#7FC3A0">
        <Path d="M258 236c-10-26-2-48 20-62 8 24 2 46-20 62z" />
        <Path d="M256 244c10-16 24-22 42-18-8 16-22 23-42 18z" fill="#5FB98C" />
      </G>
      <Path d="M34 78l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill="#9D84DC" />
    </Artwork>
  );
}
