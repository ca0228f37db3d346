import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useAppColorScheme } from '../theme/theme';

const DARK_THEME_OPACITY = 0.78;

interface ArtworkProps {
  width: number;
  height: number;
  viewBox: string;
  children: ReactNode;
}

/** The canvas of a decorative drawing, dimmed in the dark theme. */
export function Artwork(props: ArtworkProps): ReactNode {
  const opacity = useAppColorScheme() === 'dark' ? DARK_THEME_OPACITY : 1;
  return (
    <View aria-hidden style={{ opacity }}>
      <Svg {...props} />
    </View>
  );
}
