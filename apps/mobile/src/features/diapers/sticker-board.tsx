import { countDiapers, type Baby, type LocalDate } from '@baby-tracker/domain';
import Flame from 'lucide-react-native/icons/flame';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readStreak } from './read-streak';
import { RewardAnimation } from './reward-animation';
import { getRewardSticker, REWARD_CAPTIONS } from './rewards';
import { useServices } from '../../services/services';
import { useToday } from '../../services/use-clock';
import { Halo } from '../../ui/art/halo';
import { Sticker } from '../../ui/art/sticker';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { useLocalQuery } from '../account/use-local-query';
import { useEntriesByDate, useEntrySource } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

const MAX_SHOWN_STICKER_COUNT = 7;

function StreakBadge({ baby }: { baby: Baby }): ReactNode {
  const { clock } = useServices();
  const { surface } = useColors();
  const { timeZone } = useFormatter();
  const source = useEntrySource(baby);
  const dayCount =
    useLocalQuery(['streak', baby.id, useToday(), timeZone], () =>
      readStreak(source, clock.getNow(), timeZone),
    ) ?? 0;
  return (
    <Row gap={4} style={[styles.streak, dayCount > 0 && { backgroundColor: surface }]}>
      {dayCount > 0 && (
        <>
          <Icon glyph={Flame} size={16} color="feed" isFilled />
          <Text variant="labelSmall" color="feed">
            {dayCount}-day streak
          </Text>
        </>
      )}
    </Row>
  );
}

interface StickerBoardProps {
  baby: Baby;
  date: LocalDate;
  /** The diaper whose sticker is shown large, once it is stored. */
  diaperId: string;
  /** Replaces the sticker's caption. */
  status: string | undefined;
}

/** The stickers of one day's diapers, with the day's counts and the streak. */
export function StickerBoard({ baby, date, diaperId, status }: StickerBoardProps): ReactNode {
  const { diaper } = useColors();
  const { formatMonthDay } = useFormatter();
  const isCompact = useIsCompact();
  const dayText = date === useToday() ? 'today' : `on ${formatMonthDay(date)}`;
  const diapers = [
    ...(useEntriesByDate(['diaper'], { firstDate: date, lastDate: date }, baby) ?? []),
  ].reverse();
  const { diaperCount, wetCount, dirtyCount } = countDiapers(diapers);
  const stickers = diapers.map(({ id }, index) => ({ id, name: getRewardSticker(date, index) }));
  const reward = stickers.find(({ id }) => id === diaperId)?.name;
  const rewardSize = isCompact ? 72 : 120;
  return (
    <Column
      align="center"
      gap={isCompact ? 4 : 8}
      style={[styles.board, { backgroundColor: diaper.tint }]}
    >
      {reward ? (
        <RewardAnimation key={reward} name={reward} size={rewardSize} />
      ) : (
        <Halo tone="diaper" size={rewardSize}>
          <Icon glyph={Gift} size={rewardSize / 3.5} color="diaper" />
        </Halo>
      )}
      <Column align="center" gap={2}>
        <Text variant="heading" align="center">
          {status ?? (reward ? REWARD_CAPTIONS[reward] : 'A sticker is waiting')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {diaperCount === 0
            ? 'One tap below saves it'
            : `${diaperCount} ${dayText} · ${wetCount} wet, ${dirtyCount} dirty`}
        </Text>
      </Column>
      {!isCompact && (
        <Row gap={2} style={styles.collection}>
          {stickers.slice(-MAX_SHOWN_STICKER_COUNT).map(({ id, name }) => (
            <Sticker key={id} name={name} size={40} />
          ))}
        </Row>
      )}
      <StreakBadge baby={baby} />
    </Column>
  );
}

// The collection and the streak keep their height while empty, so the sheet does not jump on a save.
const styles = StyleSheet.create({
  board: { padding: 14, borderRadius: RADIUS.card, overflow: 'hidden' },
  collection: { minHeight: 40 },
  streak: { minHeight: 34, paddingHorizontal: 14, borderRadius: RADIUS.pill },
});
