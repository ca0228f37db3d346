import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type TextInput as NativeTextInput } from 'react-native';

import { Icon, type Glyph } from '../icon';
import { Column } from '../layout/stacks';
import { Text } from '../text';
import { Field, useFieldBoxStyle, useFocusState } from './field';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends Omit<TextInputProps, 'onChange' | 'ref' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  error?: string;
  /** With an icon, both it and `label` show only as the placeholder of an empty field. */
  icon?: Glyph;
  /** A unit, shown after the text. */
  suffix?: string;
}

export function TextField({
  label,
  onChange,
  error,
  icon,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<NativeTextInput>(null);
  const { isFocused, focusProps } = useFocusState();
  const boxStyle = useFieldBoxStyle(isFocused, error);
  return (
    <Field isActive={isFocused} error={error}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={boxStyle}
      >
        {icon && inputProps.value === '' && <Icon glyph={icon} size={20} color="textMuted" />}
        <Column flex={1} gap={2}>
          {!icon && (
            <Text variant="caption" color="textMuted" aria-hidden>
              {label}
            </Text>
          )}
          <TextInput
            placeholder={icon && label}
            {...inputProps}
            {...focusProps}
            ref={inputRef}
            label={suffix === undefined ? label : `${label} (${suffix})`}
            onChangeText={onChange}
            style={styles.input}
          />
        </Column>
        {suffix !== undefined && (
          <Text color="textMuted" aria-hidden>
            {suffix}
          </Text>
        )}
      </Pressable>
    </Field>
  );
}

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}

export function NoteField(props: Pick<TextFieldProps, 'value' | 'onChange' | 'error'>): ReactNode {
  return (
    <TextField
      multiline
      numberOfLines={props.value === '' ? 1 : 4}
      label="Add a note"
      icon={Pencil}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 22 },
});
