import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ToastOutlet } from '../feedback/toast-outlet';
import { IconBadge, type Glyph } from '../icon';
import { Text } from '../text';
import { FormScrollView } from './form-scroll-view';
import { Footer } from './screen';
import { Row } from './stacks';
import { useCloseScreen } from './use-close-screen';
import { useColors, useIsCompact, type Tone } from '../theme/theme';
import { MAX_TITLE_FONT_SCALE, RADIUS, SCREEN_PADDING, SPRING } from '../theme/tokens';

const ENTRANCE_OFFSET = 240;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;
/** The sheet springs back after this delay if a discard confirmation has kept it open. */
const CLOSE_TRANSITION_MS = 250;

interface SheetProps {
  title: string;
  icon?: Glyph;
  tone?: Tone;
  /** A small control at the end of the title row. */
  accessory?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a route under `sheets/`. Dragging its top or tapping outside it closes the route. */
export function Sheet({ title, icon, tone, accessory, footer, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const closeScreen = useCloseScreen();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, offset.get()) }],
  }));

  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY, velocityY }) => {
      const isClosing = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      offset.set(withDelay(isClosing ? CLOSE_TRANSITION_MS : 0, withSpring(0, SPRING)));
      if (isClosing) {
        scheduleOnRN(closeScreen);
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={closeScreen}
      style={[styles.fill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={closeScreen}
        style={[styles.fill, { minHeight: insets.top + 12 }]}
      />
      <Animated.View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            boxShadow: `0 -1px 0 ${colors.border}`,
            paddingBottom: insets.bottom,
          },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row wraps justify="space-between">
              <Row gap={12} style={styles.shrinking}>
                {icon && <IconBadge glyph={icon} tone={tone} />}
                <Text
                  variant={isCompact ? 'heading' : 'title'}
                  role="heading"
                  maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                >
                  {title}
                </Text>
              </Row>
              {accessory}
            </Row>
          </View>
        </GestureDetector>
        <View style={styles.shrinking}>
          <FormScrollView style={styles.shrinking}>{children}</FormScrollView>
          <ToastOutlet showsErrorsOnly />
        </View>
        <Footer>{footer}</Footer>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: 14, paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 12 },
  handle: { alignSelf: 'center', width: 38, height: 5, borderRadius: RADIUS.pill },
});
