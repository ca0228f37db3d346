import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type PressHandler, type TouchableProps } from '../controls/touchable';
import { Icon, IconBadge, type Glyph } from '../icon';
import { Text } from '../text';
import { Column } from './stacks';
import { useColors, useIsCompact, type ForegroundColor, type Tone } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

const ROW_PADDING = 16;

export function useListIconSize(): number {
  return useIsCompact() ? 36 : 44;
}

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  detail?: string;
  detailColor?: ForegroundColor;
  /** Limits the detail to this many lines. */
  detailLineCount?: number;
  icon?: Glyph;
  tone?: Tone;
  /** Replaces the icon, such as with an avatar. */
  leading?: ReactNode;
  /** Short text at the end of the row, such as a time. */
  value?: string;
  /** A row that can be pressed ends with a chevron unless it has this or `value`. */
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  detail,
  detailColor = 'textMuted',
  detailLineCount,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { border } = useColors();
  const isCompact = useIsCompact();
  const iconSize = useListIconSize();
  const rowStyle = [styles.row, isCompact && styles.compactRow];
  const hasChevron = onPress !== undefined && value === undefined && trailing === undefined;
  const content = (
    <>
      <View style={[styles.separator, { backgroundColor: border }]} />
      {leading ?? (icon && <IconBadge glyph={icon} tone={tone} size={iconSize} />)}
      <Column flex={1} gap={2}>
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={detailColor} numberOfLines={detailLineCount}>
            {detail}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="caption" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon glyph={ChevronRight} size={20} color="textMuted" />}
    </>
  );
  if (onPress === undefined) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      {...accessibilityProps}
      label={[title, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

interface ListGroupProps {
  /** In a virtualized list each row has its own group, and only the outer ones have round corners. */
  isStart?: boolean;
  isEnd?: boolean;
  children: ReactNode;
}

/** A card of rows. Each row draws a line above itself, and the group clips the first. */
export function ListGroup({ isStart = true, isEnd = true, children }: ListGroupProps): ReactNode {
  const { surface } = useColors();
  return (
    <View
      style={[
        styles.group,
        { backgroundColor: surface },
        isStart && styles.groupStart,
        isEnd && styles.groupEnd,
      ]}
    >
      <View style={isStart && styles.firstSeparatorClip}>{children}</View>
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8} style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  compactRow: { gap: 8, paddingHorizontal: 12 },
  separator: { position: 'absolute', top: 0, left: ROW_PADDING, right: ROW_PADDING, height: 1 },
  value: { maxWidth: '40%' },
  group: { overflow: 'hidden' },
  groupStart: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  groupEnd: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  firstSeparatorClip: { marginTop: -1 },
  section: { marginTop: 8 },
});
