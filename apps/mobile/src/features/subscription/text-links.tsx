import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type PressHandler } from '../../ui/controls/touchable';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme/tokens';

const LINK_HEIGHT = 28;
const LINK_HIT_SLOP = (TOUCH_TARGET.minimum - LINK_HEIGHT) / 2;

interface TextLinkProps {
  label: string;
  isDisabled?: boolean;
  onPress: PressHandler;
}

/** A caption-sized button. */
export function TextLink({ label, isDisabled, onPress }: TextLinkProps): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      hitSlop={{ top: LINK_HIT_SLOP, bottom: LINK_HIT_SLOP }}
      onPress={onPress}
      style={styles.link}
    >
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactNode {
  return (
    <Row justify="center">
      <TextLink label="Terms" onPress={() => router.navigate('/terms')} />
      <TextLink label="Privacy" onPress={() => router.navigate('/privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET.minimum,
    minHeight: LINK_HEIGHT,
    paddingHorizontal: 5,
  },
});
