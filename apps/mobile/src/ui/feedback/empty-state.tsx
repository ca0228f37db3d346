import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Centered, Column } from '../layout/stacks';
import { Text } from '../text';
import { useTextScaledSize } from '../theme/theme';

interface EmptyStateProps {
  /** `MotherAndBaby`, a `StickerHalo`, or a `Halo` around an icon. */
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The action that fills the screen or solves the problem. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show: empty, offline, failed or lacking a permission. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const maxWidth = useTextScaledSize(300);
  return (
    <Centered gap={16} style={styles.container}>
      {illustration}
      <Column gap={8} style={{ width: '100%', maxWidth }}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {Boolean(children) && (
        <Column gap={16} style={styles.actions}>
          {children}
        </Column>
      )}
    </Centered>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 8 },
  actions: { minWidth: 168, maxWidth: '100%' },
});
