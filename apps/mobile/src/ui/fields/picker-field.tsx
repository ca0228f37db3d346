import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '../controls/button';
import { Touchable } from '../controls/touchable';
import { Icon, type Glyph } from '../icon';
import { Column, Row } from '../layout/stacks';
import { Text } from '../text';
import { Field, useFieldBoxStyle } from './field';

interface PickerFieldProps {
  label: string;
  icon: Glyph;
  /** Null while nothing is chosen. */
  valueText: string | null;
  error?: string;
  onOpen?: () => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** Looks like a text field, and shows a picker below itself when pressed. */
export function PickerField({
  label,
  icon,
  valueText,
  error,
  onOpen,
  onClear,
  renderPicker,
}: PickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle(isOpen, error);
  const text = valueText ?? 'Choose';

  function togglePicker(): void {
    Keyboard.dismiss();
    if (!isOpen) {
      onOpen?.();
    }
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <Field isActive={isOpen} error={error}>
      <Row>
        <Touchable
          label={`${label}: ${text}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={[boxStyle, { flex: 1 }]}
        >
          <Column flex={1}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text color={valueText === null ? 'textMuted' : 'text'}>{text}</Text>
          </Column>
          <Icon glyph={icon} size={20} color="textMuted" />
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton label={`Clear ${label}`} icon={X} onPress={clearValue} />
        )}
      </Row>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}
