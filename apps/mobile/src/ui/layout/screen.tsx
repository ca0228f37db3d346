import * as SplashScreen from 'expo-splash-screen';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './form-scroll-view';
import { ToastOutlet } from '../feedback/toast-outlet';
import { useColors } from '../theme/theme';
import { SCREEN_PADDING } from '../theme/tokens';

const MAX_FOOTER_HEIGHT_RATIO = 0.45;

/** True inside the tabs, where the tab bar already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

/** The height at the bottom of a screen's content that lies in the safe-area inset. */
export const ContentInsetContext = createContext(0);

/** Holds a screen's main actions below its scrolling content, and above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  // A shadow in the background color fades the content that scrolls under the footer.
  const boxShadow = `0 -6px 6px ${useColors().background}`;
  // With large text, a footer scrolls instead of leaving no room for the content.
  const maxHeight = useWindowDimensions().height * MAX_FOOTER_HEIGHT_RATIO;
  return (
    Boolean(children) && (
      <View style={{ boxShadow }}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{ flexGrow: 0, maxHeight }}
          contentContainerStyle={styles.footer}
        >
          {children}
        </ScrollView>
      </View>
    )
  );
}

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Spans the full width below everything else. */
  bottomBar?: ReactNode;
  /** Set to false when `children` scrolls itself, as a `ScreenList` does. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  bottomBar,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = use(HasTabBarContext) ? 0 : insets.bottom;
  // With nothing below it, the content scrolls under the home indicator instead of ending above it.
  const contentInset = isScrollable && !footer && !bottomBar ? bottomInset : 0;
  const frameInset = bottomInset - contentInset;

  useEffect(() => SplashScreen.hide(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-frameInset}
      style={[styles.fill, { backgroundColor: background }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: frameInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {Boolean(header) && <View style={styles.header}>{header}</View>}
        <View style={styles.fill}>
          {isScrollable ? (
            <FormScrollView bottomInset={contentInset} style={styles.fill}>
              {children}
            </FormScrollView>
          ) : (
            <ContentInsetContext value={contentInset}>{children}</ContentInsetContext>
          )}
          <ToastOutlet bottomInset={contentInset} />
        </View>
        <Footer>{footer}</Footer>
        {bottomBar}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
  footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 12 },
});
