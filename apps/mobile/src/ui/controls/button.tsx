import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import { Touchable, type PressHandler } from './touchable';
import {
  getToneForeground,
  useColors,
  useForegroundColor,
  useIsCompact,
  useToneColors,
  type ForegroundColor,
  type Tone,
} from '../theme/theme';
import { RADIUS, TOUCH_TARGET } from '../theme/tokens';

/** "filled" is the screen's main action, "tinted" sits on the background and "surface" on a tint. */
type ButtonVariant = 'filled' | 'tinted' | 'surface' | 'plain';

interface BaseButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof TOUCH_TARGET;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of its row. */
  grows?: boolean;
}

interface ButtonProps extends BaseButtonProps {
  icon?: Glyph;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
}

function useButtonColors(
  variant: ButtonVariant,
  tone: Tone,
): { backgroundColor: string; foreground: ForegroundColor } {
  const { surface } = useColors();
  const { strong, tint } = useToneColors(tone);
  const backgroundColors = { filled: strong, tinted: tint, surface, plain: 'transparent' };
  return {
    backgroundColor: backgroundColors[variant],
    foreground: variant === 'filled' ? 'onPrimary' : getToneForeground(tone),
  };
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  isIconFilled,
  variant = 'filled',
  tone = 'neutral',
  size = variant === 'plain' ? 'minimum' : 'primary',
  isDisabled = false,
  isLoading = false,
  grows = false,
}: ButtonProps): ReactNode {
  const { backgroundColor, foreground } = useButtonColors(variant, tone);
  const spinnerColor = useForegroundColor(foreground);
  const regularPadding = useIsCompact() ? 14 : 22;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        {
          backgroundColor,
          minHeight: TOUCH_TARGET[size],
          paddingHorizontal: variant === 'plain' ? 4 : regularPadding,
        },
        grows && styles.growing,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!isLoading && icon && (
        <Icon glyph={icon} size={18} color={foreground} isFilled={isIconFilled} />
      )}
      <Text variant={size === 'primary' ? 'button' : 'label'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  isIconFilled,
  variant = 'tinted',
  tone = 'neutral',
  size = 'minimum',
  isDisabled = false,
  grows = false,
}: BaseButtonProps & { icon: Glyph }): ReactNode {
  const { backgroundColor, foreground } = useButtonColors(variant, tone);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor, width: TOUCH_TARGET[size], height: TOUCH_TARGET[size] },
        grows && styles.growing,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} color={foreground} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: TOUCH_TARGET.minimum,
    maxWidth: '100%',
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  growing: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
