import { countDaysBetween, type LocalDate } from '@baby-tracker/domain';

import type { StickerName } from '../../ui/art/sticker-drawings';

/** The drop and the stool stand for kinds of diaper, so as a reward they would read as a wrong tap. */
type RewardName = Exclude<StickerName, 'drop' | 'stool'>;

export const REWARD_CAPTIONS: Record<RewardName, string> = {
  star: 'You’re a star!',
  cloud: 'On cloud nine!',
  bear: 'Beary well done!',
  pear: 'What a pear!',
  whale: 'Whale done!',
  bunny: 'Somebunny’s comfy!',
  sun: 'Hello, sunshine!',
  strawberry: 'Berry nice!',
  octopus: 'Who needs eight arms?',
  turtle: 'Turtley fresh!',
  flower: 'Fresh as a daisy!',
  kitten: 'Purr-fect!',
  moon: 'Over the moon!',
};

const STICKER_NAMES = Object.keys(REWARD_CAPTIONS) as RewardName[];
/** Shares no factor with the number of stickers, so every sticker leads a day in turn. */
const DAILY_OFFSET = 7;

/** Returns the sticker for the diaper at `index` on `date`. It is the same on every phone. */
export function getRewardSticker(date: LocalDate, index: number): RewardName {
  const sequenceIndex = countDaysBetween('1970-01-01', date) * DAILY_OFFSET + index;
  return STICKER_NAMES[sequenceIndex % STICKER_NAMES.length] ?? 'star';
}
