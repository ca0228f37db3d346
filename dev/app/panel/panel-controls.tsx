import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function PanelSection({
  title,
  status,
  children,
}: {
  title: string;
  status?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {Boolean(status) && (
        <Text selectable style={styles.text}>
          {status}
        </Text>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

/** With `isOn`, the button is a toggle. */
export function PanelButton({
  label,
  isOn,
  onPress,
}: {
  label: string;
  isOn?: boolean;
  onPress: () => unknown;
}): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[styles.button, isOn && styles.activeButton]}
    >
      <Text style={[styles.text, isOn && styles.activeText]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#2B1F2E', fontSize: 15, fontWeight: '700' },
  text: { color: '#2B1F2E', fontSize: 13 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 10,
    backgroundColor: '#FBF6F0',
  },
  activeButton: { backgroundColor: '#45284A' },
  activeText: { color: '#FFFFFF' },
});
