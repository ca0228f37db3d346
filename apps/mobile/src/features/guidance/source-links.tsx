import type { Source } from '@baby-tracker/domain';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenLink } from './use-open-link';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme/tokens';

/** Names the publisher in one line. Its touch target overlaps the space above and below it. */
export function SourceLink({ source }: { source: Source }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Touchable
      role="link"
      label={`Source: ${source.publisher}, ${source.title}`}
      onPress={() => openLink(source.url)}
      style={styles.link}
    >
      <Text variant="caption" color="textMuted">
        Source: {source.publisher}
      </Text>
      <Icon glyph={ArrowUpRight} size={14} color="textMuted" />
    </Touchable>
  );
}

export function SourceList({ sources }: { sources: readonly Source[] }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Section title="Sources">
      <ListGroup>
        {sources.map(({ title, publisher, url }) => (
          <ListRow
            key={url}
            role="link"
            title={title}
            detail={publisher}
            trailing={<Icon glyph={ArrowUpRight} size={18} color="textMuted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET.minimum,
    marginVertical: -12,
  },
});
