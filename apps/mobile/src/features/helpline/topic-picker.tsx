import { CALL_TOPIC_LABELS, CALL_TOPICS, type CallTopic } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { RADIUS, TOUCH_TARGET } from '../../ui/theme/tokens';
import { CALL_TOPIC_STYLES } from '../call/call-topics';

/** Two tiles fit in a row on every phone, and one with large text. */
const MIN_TILE_WIDTH = 130;

export function TopicPicker({
  value,
  onChange,
}: {
  value: CallTopic;
  onChange: (topic: CallTopic) => void;
}): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Row wraps role="radiogroup" aria-label="Topic" align="stretch">
      {CALL_TOPICS.map((topic) => {
        const { icon, tone } = CALL_TOPIC_STYLES[topic];
        const label = CALL_TOPIC_LABELS[topic];
        const isSelected = topic === value;
        return (
          <Touchable
            key={topic}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onChange(topic)}
            style={[
              styles.tile,
              {
                flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale),
                backgroundColor: isSelected ? colors[tone].tint : colors.surface,
                borderColor: isSelected ? colors[tone].strong : colors.surface,
              },
            ]}
          >
            <Icon glyph={icon} color={tone} />
            <Text variant="labelSmall">{label}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 8,
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: 12,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
