import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { getMaxFontScale } from '../text';
import { useAppColorScheme, useColors } from '../theme/theme';
import { TYPOGRAPHY, type TextVariant } from '../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a box. The field around it shows focus. */
export function TextInput({ label, variant = 'body', style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  // A line height shifts the text of a single-line input on iOS, so it is left out.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <NativeTextInput
      aria-label={label}
      // The iOS decimal pad has no return key. With this hint, it gets a Done button above it.
      enterKeyHint={props.inputMode === 'decimal' ? 'done' : undefined}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.feed.accent}
      {...props}
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.text,
          padding: 0,
          minWidth: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
