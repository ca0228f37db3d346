import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ToastOutlet } from '../../ui/feedback/toast-outlet';
import { useColors } from '../../ui/theme/theme';

const MARGIN = 12;

/** Keeps the light status bar legible over bright video. */
function StatusBarScrim(): ReactNode {
  const { background } = useColors();
  const height = useSafeAreaInsets().top * 3;
  return (
    <Svg width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={background} stopOpacity={0.7} />
          <Stop offset={1} stopColor={background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
    </Svg>
  );
}

interface CallFrameProps {
  /** Fills the whole screen, behind everything else. */
  video: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function CallFrame({ video, footer, children }: CallFrameProps): ReactNode {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: background }]}>
      {video}
      <StatusBarScrim />
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: Math.max(insets.bottom, MARGIN),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.fill}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <ToastOutlet />
        </View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute' },
  content: { flexGrow: 1, padding: MARGIN },
  footer: { gap: 8, paddingHorizontal: MARGIN },
});
