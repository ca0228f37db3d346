import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../feedback/use-announcement';
import { RevealFieldContext } from '../layout/form-scroll-view';
import { Text } from '../text';
import { useColors } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface FieldProps {
  /** True while the field has focus or its picker is open. */
  isActive?: boolean;
  error?: string;
  isCentered?: boolean;
  children?: ReactNode;
}

/** Shows a control with its error below it, and keeps both in view while it is active or invalid. */
export function Field({
  isActive = false,
  error,
  isCentered = false,
  children,
}: FieldProps): ReactNode {
  const fieldRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  useAnnouncement(error);

  useEffect(() => {
    if (isActive || error !== undefined) {
      revealField(fieldRef);
    }
  }, [isActive, error, revealField]);

  return (
    <View
      ref={fieldRef}
      collapsable={false}
      style={isCentered ? styles.centeredField : styles.field}
    >
      {children}
      {error !== undefined && (
        <Text
          variant="captionStrong"
          color="danger"
          role="alert"
          align={isCentered ? 'center' : undefined}
          style={styles.error}
        >
          {error}
        </Text>
      )}
    </View>
  );
}

/** Returns the style of a field's box, whose border shows focus and errors. */
export function useFieldBoxStyle(isActive: boolean, error: string | undefined): ViewStyle {
  const colors = useColors();
  const validBorderColor = isActive ? colors.primary : colors.border;
  return {
    ...styles.box,
    backgroundColor: colors.surface,
    borderColor: error === undefined ? validBorderColor : colors.danger,
  };
}

export function useFocusState(): {
  isFocused: boolean;
  focusProps: { onFocus: () => void; onBlur: () => void };
} {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusProps: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  centeredField: { flexGrow: 1, alignItems: 'center' },
  error: { paddingHorizontal: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingHorizontal: 15,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
