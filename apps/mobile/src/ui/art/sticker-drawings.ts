/** An SVG path in a 100 by 100 box: filled with `color`, or stroked if it has `strokeWidth`. */
export interface StickerPath {
  path: string;
  color: string;
  strokeWidth?: number;
}

export interface StickerDrawing {
  /** The paths that the white border follows, back to front. */
  body: StickerPath[];
  details: StickerPath[];
  face: { x: number; y: number };
}

export const STICKER_DRAWINGS = {
  star: {
    body: [
      {
        path: 'M45 13q5-8 10 0l9 18 20 3q9 2 3 9L72 58l4 21q1 9-8 5L50 75l-18 9q-9 4-8-5l4-21-15-15q-6-7 3-9l20-3z',
        color: '#F8CD5C',
      },
    ],
    details: [],
    face: { x: 50, y: 50 },
  },
  cloud: {
    body: [
      { path: 'M28 78a19 19 0 0 1-2-38 25 25 0 0 1 47-3 20.5 20.5 0 0 1-1 41z', color: '#F7BFD3' },
    ],
    details: [],
    face: { x: 50, y: 56 },
  },
  drop: {
    body: [
      { path: 'M50 10C62 28 79 43 79 62a29 28 0 0 1-58 0C21 43 38 28 50 10z', color: '#9CC8F2' },
    ],
    details: [{ path: 'M33 52q3-9 9-16', color: '#E1EFFB', strokeWidth: 3.5 }],
    face: { x: 50, y: 63 },
  },
  stool: {
    body: [
      {
        path: 'M48 13c12 2 19 9 17 19 9 2 13 10 10 19 9 3 13 10 13 18 0 11-8 19-20 19H32c-12 0-20-8-20-19 0-8 5-16 13-18-3-10 3-18 12-20 8-2 13-8 11-18z',
        color: '#E2AE5B',
      },
    ],
    details: [{ path: 'M27 51q16 4 32 0M40 32q9 3 17 1', color: '#C48C39', strokeWidth: 2.5 }],
    face: { x: 50, y: 67 },
  },
  whale: {
    body: [
      {
        path: 'M8 58c0-17 13-27 30-27 20 0 26 20 36 20 4 0 5-4 4-8-6-2-9-7-8-13 5 0 9 2 11 5 3-4 7-5 12-4 0 6-2 10-7 12 2 24-15 41-44 41C21 84 8 75 8 58z',
        color: '#A896E6',
      },
    ],
    details: [
      {
        path: 'M11.4 71.1Q44 79 79 68.8C71.6 78.3 58.8 84 42 84 27.3 84 16.5 79.6 11.4 71.1z',
        color: '#E6DEFB',
      },
      { path: 'M37 24q-1-9-9-10M38 24q2-11 11-11', color: '#7DB6EC', strokeWidth: 4 },
    ],
    face: { x: 35, y: 56 },
  },
  bear: {
    body: [
      {
        path: 'M12 30a13 13 0 1 1 26 0 13 13 0 1 1-26 0zM62 30a13 13 0 1 1 26 0 13 13 0 1 1-26 0z',
        color: '#C8966C',
      },
      { path: 'M14 56a36 31 0 1 1 72 0 36 31 0 1 1-72 0z', color: '#D9AB82' },
    ],
    details: [
      { path: 'M21 30q1-5 6-5M79 30q-1-5-6-5', color: '#F6DCC3', strokeWidth: 5 },
      {
        path: 'M25 64a25 17 0 1 1 50 0 25 17 0 1 1-50 0z',
        color: '#F6DCC3',
      },
      { path: 'M46.8 59q3.2-2 6.4 0-1 3.5-3.2 3.5t-3.2-3.5z', color: '#8A5A3C' },
    ],
    face: { x: 50, y: 59 },
  },
  pear: {
    body: [
      { path: 'M48 22q0-6-3.5-9.5a2 2 0 0 1 3-2.5Q52 15 52 22z', color: '#8A6238' },
      { path: 'M52 20q4-14 21-11-3 15-21 11z', color: '#5FB98C' },
      {
        path: 'M50 20c11 0 15 9 17 19 2 9 14 14 14 29 0 15-14 23-31 23s-31-8-31-23c0-15 12-20 14-29 2-10 6-19 17-19z',
        color: '#C9DE7A',
      },
    ],
    details: [{ path: 'M40 41q1-7 4-11', color: '#EDF5CD', strokeWidth: 3.5 }],
    face: { x: 50, y: 64 },
  },
  bunny: {
    body: [
      {
        path: 'M30 46C22 28 24 8 34 8s13 17 12 33h8C53 25 56 8 66 8s12 20 4 38c8 5 13 13 13 22 0 16-15 24-33 24s-33-8-33-24c0-9 5-17 13-22z',
        color: '#EBD9CB',
      },
    ],
    details: [{ path: 'M34 19q0 10 3 19M66 19q0 10-3 19', color: '#F2A9BE', strokeWidth: 6 }],
    face: { x: 50, y: 66 },
  },
  sun: {
    body: [
      {
        path: 'M50 7l9 11 13-5 2 14 14 2-5 13 11 8-11 9 5 13-14 2-2 14-13-5-9 11-9-11-13 5-2-14-14-2 5-13L6 50l11-8-5-13 14-2 2-14 13 5z',
        color: '#F4A65C',
      },
      { path: 'M23 50a27 27 0 1 1 54 0 27 27 0 1 1-54 0z', color: '#FAD873' },
    ],
    details: [],
    face: { x: 50, y: 48 },
  },
  strawberry: {
    body: [
      {
        path: 'M50 26c18-6 35 2 35 21 0 22-21 45-35 45S15 69 15 47c0-19 17-27 35-21z',
        color: '#F58F8F',
      },
      {
        path: 'M47 9h6l1 10q10-6 21-2-3 8-11 10 3 5 2 10-10 0-16-7-6 7-16 7-1-5 2-10-8-2-11-10 11-4 21 2z',
        color: '#6DC095',
      },
    ],
    details: [
      {
        path: 'M25 43v3M75 43v3M50 40v3M36 71v3M64 71v3M50 78v3',
        color: '#FFF0C9',
        strokeWidth: 2.8,
      },
    ],
    face: { x: 50, y: 55 },
  },
  octopus: {
    body: [
      {
        path: 'M20 44a30 31 0 0 1 60 0c0 12-3 19 7 23 9 5 2 17-9 13l-7-4c3 14-15 18-21 3-6 15-24 11-21-3l-7 4c-11 4-18-8-9-13 10-4 7-11 7-23z',
        color: '#F3A58C',
      },
    ],
    details: [{ path: 'M58 23h1M67 30h1M59 32h.5', color: '#FBD5C8', strokeWidth: 5 }],
    face: { x: 50, y: 49 },
  },
  turtle: {
    body: [
      { path: 'M14 60h20L24 79c-6 9-21 3-16-7zM86 60H66l10 19c6 9 21 3 16-7z', color: '#A0D293' },
      { path: 'M11 58c0-27 16-44 39-44s39 17 39 44q0 7-7 7H18q-7 0-7-7z', color: '#63B894' },
      { path: 'M25 66a25 21 0 1 1 50 0 25 21 0 1 1-50 0z', color: '#B5DFA8' },
    ],
    details: [
      {
        path: 'M35 44l-4-5 9-13h20l9 13-4 5M40 26l-3-5M60 26l3-5M31 39H20M69 39h11',
        color: '#3F9473',
        strokeWidth: 2.5,
      },
    ],
    face: { x: 50, y: 64 },
  },
  flower: {
    body: [
      {
        path: 'M34 28c-6-27 38-27 32 0 24-14 38 27 10 30 21 18-15 44-26 18C39 102 3 76 24 58-4 55 10 14 34 28z',
        color: '#E9A3C4',
      },
    ],
    details: [{ path: 'M28 49a22 22 0 1 1 44 0 22 22 0 1 1-44 0z', color: '#FBE08E' }],
    face: { x: 50, y: 47 },
  },
  kitten: {
    body: [
      {
        path: 'M18 18q1-5 6-3l16 12q10-2 20 0l16-12q5-2 6 3l2 26q3 7 3 14c0 19-17 28-37 28s-37-9-37-28q0-7 3-14z',
        color: '#B9C4DE',
      },
    ],
    details: [
      { path: 'M24 24l9 7-9 6zM76 24l-9 7 9 6z', color: '#F2B4C6' },
      {
        path: 'M44 33v6M50 32v9M56 33v6M17 55l8 2M17 64l8-1M83 55l-8 2M83 64l-8-1',
        color: '#8896BA',
        strokeWidth: 2.5,
      },
    ],
    face: { x: 50, y: 57 },
  },
  moon: {
    body: [
      { path: 'M52 10q6 0 4 6c-7 22 8 41 29 39q7-1 4 6A41 41 0 1 1 52 10z', color: '#F5DE9A' },
    ],
    details: [{ path: 'M77 16l3 8 8 3-8 3-3 8-3-8-8-3 8-3z', color: '#A896E6' }],
    face: { x: 39, y: 61 },
  },
} satisfies Record<string, StickerDrawing>;

export type StickerName = keyof typeof STICKER_DRAWINGS;
