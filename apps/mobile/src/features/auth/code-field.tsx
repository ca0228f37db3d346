import { convertToAsciiDigits, SIGN_IN_CODE_LENGTH } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, useFieldBoxStyle, useFocusState } from '../../ui/fields/field';
import type { FieldBinding } from '../../ui/fields/form-field';
import { TextInput } from '../../ui/fields/text-input';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';

function DigitBox({
  digit,
  isActive,
  error,
}: {
  digit: string;
  isActive: boolean;
  error?: string;
}): ReactNode {
  return (
    <View style={[useFieldBoxStyle(isActive, error), styles.digitBox]}>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </View>
  );
}

/** One real input lies over the six boxes, so autofill and paste work as in any text field. */
export function CodeField({ value, onChange, error }: FieldBinding<string>): ReactNode {
  const { isFocused, focusProps } = useFocusState();
  return (
    <Field isActive={isFocused} error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={value.charAt(index)}
              isActive={isFocused && index === value.length}
              error={error}
            />
          ))}
        </Row>
        <TextInput
          {...focusProps}
          label="Sign-in code"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          value={value}
          // `maxLength` would cut a pasted code before its spaces are removed.
          onChangeText={(text) =>
            onChange(convertToAsciiDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digitBox: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: 0,
    borderWidth: 1.5,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  // The opacity also hides the caret, because `caretHidden` disables Android's paste menu.
  input: { opacity: 0.02, color: 'transparent' },
});
