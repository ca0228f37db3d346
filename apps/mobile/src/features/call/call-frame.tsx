import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '../../ui/feedback/toast-outlet';
import { useColors } from '../../ui/theme/theme';

const MARGIN = 12;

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
  content: { flexGrow: 1, padding: MARGIN },
  footer: { gap: 8, paddingHorizontal: MARGIN },
});
