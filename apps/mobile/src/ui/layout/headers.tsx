import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/button';
import { Text } from '../text';
import { Row } from './stacks';
import { useCloseScreen } from './use-close-screen';
import type { Tone } from '../theme/theme';
import { MAX_TITLE_FONT_SCALE, TOUCH_TARGET } from '../theme/tokens';

/** The large title of a tab, with its actions as children. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row wraps justify="space-between" style={styles.header}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
      <Row>{children}</Row>
    </Row>
  );
}

interface StackHeaderProps {
  title?: string;
  tone?: Tone;
  /** "minimize" is for a screen whose activity continues after it is closed. */
  closeAction?: 'back' | 'minimize';
  action?: ReactNode;
}

export function StackHeader({
  title,
  tone,
  closeAction = 'back',
  action,
}: StackHeaderProps): ReactNode {
  const closeScreen = useCloseScreen();
  const isBack = closeAction === 'back';
  return (
    // With large text, the action moves to a second line instead of off the screen.
    <Row wraps={Boolean(action)} style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          label={isBack ? 'Back' : 'Minimize'}
          icon={isBack ? ChevronLeft : ChevronDown}
          tone={tone}
          onPress={closeScreen}
        />
      </Row>
      {title !== undefined && (
        <Text
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          align="center"
        >
          {title}
        </Text>
      )}
      <Row justify="flex-end" style={styles.side}>
        {action ?? <View style={styles.spacer} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET.minimum, alignContent: 'center' },
  side: { flexGrow: 1, minWidth: TOUCH_TARGET.minimum },
  // As wide as the close button, which centers the title.
  spacer: { width: TOUCH_TARGET.minimum },
});
