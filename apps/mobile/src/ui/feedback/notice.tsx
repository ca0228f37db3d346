import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from './use-announcement';
import { Button } from '../controls/button';
import type { PressHandler } from '../controls/touchable';
import { Icon, type Glyph } from '../icon';
import { Row } from '../layout/stacks';
import { Text } from '../text';
import { useTextScaledSize, useToneColors, type Tone } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface NoticeProps {
  message: string;
  /** "danger" is for an error, and is announced to screen readers. */
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: PressHandler };
}

export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { tint } = useToneColors(tone);
  const isError = tone === 'danger';
  const color = tone === 'neutral' ? 'textMuted' : tone;
  const minWidth = useTextScaledSize(120);
  useAnnouncement(isError ? message : undefined);
  return (
    <Row wraps justify="flex-end" style={[styles.notice, { backgroundColor: tint }]}>
      <Row flex={1} style={{ minWidth }}>
        <Icon glyph={icon ?? (isError ? CircleAlert : Info)} size={18} color={color} />
        <Text
          variant="caption"
          color={color}
          role={isError ? 'alert' : undefined}
          style={styles.message}
        >
          {message}
        </Text>
      </Row>
      {action && <Button variant="plain" tone={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { rowGap: 0, paddingHorizontal: 14, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: 10 },
});
