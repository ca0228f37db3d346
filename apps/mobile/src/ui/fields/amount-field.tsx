import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../controls/button';
import { playTapHaptic } from '../haptics';
import { Column, Row } from '../layout/stacks';
import { Text } from '../text';
import { Field, useFocusState } from './field';
import { TextInput } from './text-input';
import { getToneForeground, useColors, useToneColors, type Tone } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

const MAX_FULL_SIZE_LENGTH = 3;

export interface AmountFieldProps {
  label: string;
  unit: string;
  tone: Tone;
  text: string;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  error?: string;
  /** Shown beside the number, instead of the label above it. */
  illustration?: ReactNode;
  /** Shown instead of the unit's name. */
  unitControl?: ReactNode;
}

/** A tinted card with a large number that can be typed or stepped. In a row, wrap it in a flex column. */
export function AmountField({
  label,
  unit,
  tone,
  text,
  onChangeText,
  onStep,
  error,
  illustration,
  unitControl,
}: AmountFieldProps): ReactNode {
  const { danger } = useColors();
  const { tint, strong } = useToneColors(tone);
  const { isFocused, focusProps } = useFocusState();
  const validBorderColor = isFocused ? strong : tint;

  function handleStep(direction: 1 | -1): void {
    playTapHaptic();
    onStep(direction);
  }

  return (
    <Row
      gap={12}
      style={[
        styles.card,
        { backgroundColor: tint, borderColor: error === undefined ? validBorderColor : danger },
      ]}
    >
      {illustration}
      <Column flex={1} gap={12} style={styles.controls}>
        <Field isActive={isFocused} error={error} isCentered>
          {!illustration && (
            <Text variant="labelSmall" color={getToneForeground(tone)} aria-hidden>
              {label}
            </Text>
          )}
          <TextInput
            {...focusProps}
            label={`${label} (${unit})`}
            variant={text.length > MAX_FULL_SIZE_LENGTH ? 'display' : 'amount'}
            // The digits are already large, and three of them fill half of a narrow screen.
            maxFontSizeMultiplier={1}
            inputMode="decimal"
            placeholder="–"
            selectTextOnFocus
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
          {!unitControl && (
            <Text variant="caption" color="textMuted" aria-hidden>
              {unit}
            </Text>
          )}
        </Field>
        {unitControl}
        <Row>
          <IconButton
            grows
            label={`Decrease ${label.toLowerCase()}`}
            icon={Minus}
            variant="surface"
            size="primary"
            tone={tone}
            onPress={() => handleStep(-1)}
          />
          <IconButton
            grows
            label={`Increase ${label.toLowerCase()}`}
            icon={Plus}
            variant="surface"
            size="primary"
            tone={tone}
            onPress={() => handleStep(1)}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'stretch' },
  card: { flexGrow: 1, padding: 12, borderWidth: 1.5, borderRadius: RADIUS.card },
  input: { width: '100%', minHeight: 68, textAlign: 'center' },
});
