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
import { RADIUS } from '../theme/tokens';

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
        { backgroundColor: colors.scrim, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Entrance
        style={[styles.dialog, { backgroundColor: colors.background, borderColor: colors.border }]}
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
    margin: 12,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: 8, padding: 20, paddingTop: 28 },
  message: { marginBottom: 12 },
});
