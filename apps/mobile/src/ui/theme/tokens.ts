import type { TextStyle } from 'react-native';

export type Activity = 'feed' | 'bottle' | 'pump' | 'diaper' | 'sleep' | 'growth';

export interface ActivityColors {
  /** Surfaces. */
  tint: string;
  /** Chart marks only: its contrast is too low for text. */
  accent: string;
  /** Text, icons and buttons. */
  strong: string;
}

const LIGHT_COLORS = {
  background: '#FBF6F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EAE1',
  border: '#EADFD4',
  text: '#2B1F2E',
  textMuted: '#675A68',
  primary: '#45284A',
  onPrimary: '#FFF8F1',
  danger: '#B3261E',
  feed: { tint: '#FCE2D6', accent: '#EE8A6B', strong: '#A63D24' },
  bottle: { tint: '#FBECC8', accent: '#EDB73F', strong: '#7D5400' },
  pump: { tint: '#EAE2F8', accent: '#9D84DC', strong: '#5B3FA3' },
  diaper: { tint: '#DAF0E3', accent: '#5FB98C', strong: '#1C6847' },
  sleep: { tint: '#DEE8F8', accent: '#8FB0E3', strong: '#2C5390' },
  growth: { tint: '#F9E0EA', accent: '#E083AA', strong: '#9C2F60' },
  track: 'rgba(125, 84, 40, 0.08)',
  scrim: 'rgba(43, 31, 46, 0.55)',
  shadow: 'rgba(69, 40, 74, 0.1)',
  dangerTint: '#FBE3E0',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  background: '#151013',
  surface: '#211A1E',
  surfaceMuted: '#2C2328',
  border: '#372C32',
  text: '#EBDDD3',
  textMuted: '#B3A3A0',
  primary: '#E3B9A0',
  onPrimary: '#24161B',
  danger: '#F2A199',
  feed: { tint: '#38211C', accent: '#B5634A', strong: '#F0A68B' },
  bottle: { tint: '#332915', accent: '#A98330', strong: '#E5C173' },
  pump: { tint: '#292238', accent: '#7763AD', strong: '#C3B1F0' },
  diaper: { tint: '#1A2C24', accent: '#478C6A', strong: '#93D3B1' },
  sleep: { tint: '#1D2535', accent: '#506B99', strong: '#A8C1EA' },
  growth: { tint: '#351F29', accent: '#A75F7E', strong: '#EDA7C4' },
  track: 'rgba(235, 200, 211, 0.11)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  dangerTint: '#3A1F1E',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

export const TYPOGRAPHY = {
  timer: {
    fontFamily: 'Figtree_300Light',
    fontSize: 76,
    lineHeight: 80,
    fontVariant: ['tabular-nums'],
  },
  timerCompact: {
    fontFamily: 'Figtree_300Light',
    fontSize: 56,
    lineHeight: 62,
    fontVariant: ['tabular-nums'],
  },
  digits: {
    fontFamily: 'Figtree_500Medium',
    fontSize: 21,
    lineHeight: 26,
    fontVariant: ['tabular-nums'],
  },
  amount: { fontFamily: 'Fraunces_500Medium', fontSize: 56, lineHeight: 68 },
  display: { fontFamily: 'Fraunces_500Medium', fontSize: 36, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: 'Fraunces_500Medium', fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  heading: { fontFamily: 'Fraunces_500Medium', fontSize: 21, lineHeight: 26 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 23 },
  reading: { fontFamily: 'Figtree_400Regular', fontSize: 17, lineHeight: 26 },
  button: { fontFamily: 'Figtree_600SemiBold', fontSize: 17, lineHeight: 22 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 20 },
  labelSmall: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: 'Figtree_500Medium', fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 17 },
  micro: { fontFamily: 'Figtree_600SemiBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;
/** The horizontal padding of every screen and sheet. */
export const SCREEN_PADDING = 20;
export const RADIUS = { control: 16, card: 24, sheet: 32, pill: 999 };
export const TOUCH_TARGET = { minimum: 48, primary: 56 };
/** Reanimated skips animations under Reduce Motion by default. */
export const SPRING = { duration: 240, dampingRatio: 0.9 };

export const MAX_FONT_SCALE = 2;
/** Labels in a bar of five or six controls cannot wrap, so they scale less than other text. */
export const MAX_BAR_FONT_SCALE = 1.2;

/** For a title that does not scroll away, or whose words would no longer fit on a line. */
export const MAX_TITLE_FONT_SCALE = 1.4;
