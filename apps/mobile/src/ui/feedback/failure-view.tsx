import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from './empty-state';
import { StickerHalo } from '../art/sticker-halo';
import { Button } from '../controls/button';
import type { PressHandler } from '../controls/touchable';
import { useColors } from '../theme/theme';
import { SCREEN_PADDING } from '../theme/tokens';

interface FailureViewProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: PressHandler;
}

/** Fills its parent with a failure and its remedy. It needs no navigator, and scrolls itself. */
export function FailureView({
  title,
  message,
  actionLabel,
  onAction,
}: FailureViewProps): ReactNode {
  const { background } = useColors();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollView style={{ backgroundColor: background }} contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<StickerHalo name="cloud" tone="sleep" />}
        title={title}
        message={message}
      >
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: 64 },
});
