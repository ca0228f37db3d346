import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/controls/button';
import { useFocusState } from '../../ui/fields/field';
import { TextInput } from '../../ui/fields/text-input';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { useColors, useIsCompact } from '../../ui/theme/theme';
import { RADIUS, TOUCH_TARGET } from '../../ui/theme/tokens';

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (query: string) => void;
}): ReactNode {
  const { surface, primary } = useColors();
  const { isFocused, focusProps } = useFocusState();
  const isCompact = useIsCompact();
  return (
    <Row
      style={[styles.box, { backgroundColor: surface, borderColor: isFocused ? primary : surface }]}
    >
      <Icon glyph={Search} size={20} color="textMuted" />
      <TextInput
        {...focusProps}
        role="searchbox"
        label="Search articles"
        placeholder={isCompact ? 'Search articles' : 'Search: sore nipples, milk storage…'}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon={X} variant="plain" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 16, borderWidth: 1, borderRadius: RADIUS.pill },
  input: { flex: 1, minHeight: TOUCH_TARGET.minimum, marginLeft: 4 },
});
