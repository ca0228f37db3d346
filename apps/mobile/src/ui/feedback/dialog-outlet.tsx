import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../controls/button';
import { Text } from '../text';
import { Entrance } from './entrance';
import { useOverlays, type OpenDialog } from './overlays';
import { useColors } from '../theme/theme';
import { RADIUS, SCREEN_PADDING } from '../theme/tokens';

function Dialog({ title, message, choices, cancelLabel, resolveChoice }: OpenDialog): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      resolveChoice();
      return true;
    });
    return () => subscription.remove();
  }, [resolveChoice]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => resolveChoice()}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { backgroundColor: colors.scrim, paddingTop: insets.top },
      ]}
    >
      <Entrance
        style={[
          styles.dialog,
          {
            backgroundColor: colors.background,
            boxShadow: `0 -1px 0 ${colors.border}`,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
          {choices.map(({ label, tone }, index) => (
            <Button
              key={label}
              label={label}
              tone={tone}
              variant={index === 0 ? 'filled' : 'tinted'}
              onPress={() => resolveChoice(index)}
            />
          ))}
          <Button label={cancelLabel} variant="tinted" onPress={() => resolveChoice()} />
        </ScrollView>
      </Entrance>
    </View>
  );
}

/** Wraps one screen: shows the open dialog over it, and hides what is covered from screen readers. */
export function DialogOutlet({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const dialog = useStore(useOverlays().state, ({ dialogs }) =>
    isFocused ? dialogs[0] : undefined,
  );
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={!isFocused || dialog !== undefined}
        style={styles.screen}
      >
        {children}
      </View>
      {dialog && <Dialog key={dialog.title} {...dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrim: { justifyContent: 'flex-end' },
  dialog: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 28, paddingBottom: 12 },
  message: { marginBottom: 12 },
});
