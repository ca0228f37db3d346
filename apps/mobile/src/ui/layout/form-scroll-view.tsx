import { createContext, useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_PADDING } from '../theme/tokens';

const REVEAL_MARGIN = 12;

type FieldRef = RefObject<View | null>;

/** Scrolls a field, with its error, into view, and again whenever the keyboard resizes the view. */
export const RevealFieldContext = createContext<(fieldRef: FieldRef) => void>(() => undefined);

export function FormScrollView({
  bottomInset = 0,
  style,
  children,
}: {
  /** The height at the bottom of the view that lies in the safe-area inset. */
  bottomInset?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastFieldRef = useRef<FieldRef>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealField = useCallback(
    (fieldRef: FieldRef | null) => {
      lastFieldRef.current = fieldRef;
      if (contentRef.current === null) {
        return;
      }
      fieldRef?.current?.measureLayout(
        contentRef.current,
        (_left, fieldTop, _width, fieldHeight) => {
          const { top, height } = viewportRef.current;
          const topThatShowsFieldEnd =
            fieldTop + fieldHeight + REVEAL_MARGIN + bottomInset - height;
          scrollViewRef.current?.scrollTo({
            y: Math.min(fieldTop, Math.max(top, topThatShowsFieldEnd)),
          });
        },
      );
    },
    [bottomInset],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      style={style}
      contentContainerStyle={[styles.container, { paddingBottom: bottomInset }]}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      alwaysBounceVertical={false}
      scrollEventThrottle={64}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
        viewportRef.current.height = nativeEvent.layout.height;
        if (hasShrunk) {
          revealField(lastFieldRef.current);
        }
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
