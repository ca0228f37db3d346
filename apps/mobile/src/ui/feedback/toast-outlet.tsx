import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../controls/button';
import { Icon } from '../icon';
import { Text } from '../text';
import { Entrance } from './entrance';
import { useOverlays } from './overlays';
import { ColorSchemeContext } from '../theme/theme';
import { COLORS, RADIUS, SCREEN_PADDING, TOUCH_TARGET } from '../theme/tokens';

/** Shows the current toast at the bottom of its parent, while its screen is focused. */
export function ToastOutlet({
  showsErrorsOnly = false,
  bottomInset = 0,
}: {
  showsErrorsOnly?: boolean;
  bottomInset?: number;
}): ReactNode {
  const { state, hideToast } = useOverlays();
  const toast = useStore(state, (overlays) => overlays.toast);
  const isFocused = useIsFocused();
  if (toast === null || !isFocused || (showsErrorsOnly && !toast.isError)) {
    return null;
  }
  const { message, isError, action } = toast;
  // A toast is dark in both themes, so it stands out by day and does not glare at night.
  return (
    <ColorSchemeContext value="dark">
      <Entrance key={message} style={[styles.toast, { marginBottom: bottomInset }]}>
        <Icon
          glyph={isError ? CircleAlert : CircleCheck}
          size={20}
          color={isError ? 'danger' : 'diaper'}
        />
        <Text variant="labelSmall" role="status" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
          />
        )}
      </Entrance>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET.primary,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.dark.border,
    boxShadow: `0 6px 20px ${COLORS.light.shadow}`,
  },
  message: { flexGrow: 1, paddingVertical: 12 },
});
