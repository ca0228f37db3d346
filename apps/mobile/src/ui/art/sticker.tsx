import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Artwork } from './artwork';
import {
  STICKER_DRAWINGS,
  type StickerDrawing,
  type StickerName,
  type StickerPath,
} from './sticker-drawings';

const FACE_COLOR = '#3A2633';

function Border({ paths, color }: { paths: StickerPath[]; color: string }): ReactNode {
  return paths.map(({ path }) => (
    <Path key={path} d={path} fill={color} stroke={color} strokeWidth={9} strokeLinejoin="round" />
  ));
}

function Face({ x, y }: StickerDrawing['face']): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cx={-9} r={2.8} fill={FACE_COLOR} />
      <Circle cx={9} r={2.8} fill={FACE_COLOR} />
      <Path
        d="M-4 5q4 5 8 0"
        fill="none"
        stroke={FACE_COLOR}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Ellipse cx={-15.5} cy={6} rx={4.2} ry={2.8} fill="#F0806E" opacity={0.55} />
      <Ellipse cx={15.5} cy={6} rx={4.2} ry={2.8} fill="#F0806E" opacity={0.55} />
    </G>
  );
}

export function Sticker({ name, size }: { name: StickerName; size: number }): ReactNode {
  const { body, details, face }: StickerDrawing = STICKER_DRAWINGS[name];
  return (
    <Artwork width={size} height={size} viewBox="-2 -2 104 104">
      <G transform="translate(0 2.5)" opacity={0.1}>
        <Border paths={body} color={FACE_COLOR} />
      </G>
      <Border paths={body} color="#FFFFFF" />
      {[...body, ...details].map(({ path, color, strokeWidth }) =>
        strokeWidth === undefined ? (
          <Path key={path} d={path} fill={color} />
        ) : (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
      <Face {...face} />
    </Artwork>
  );
}
