import type { Baby } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useBabies } from './babies-provider';
import { Avatar } from '../../ui/avatar';
import type { Activity } from '../../ui/theme/tokens';

const AVATAR_TONES: Activity[] = ['growth', 'sleep', 'diaper', 'bottle', 'pump'];

/** Each baby has a different color, so twins are told apart at a glance. */
export function BabyAvatar({ baby, size }: { baby: Baby; size?: number }): ReactNode {
  const index = useBabies().babies.findIndex(({ id }) => id === baby.id);
  return (
    <Avatar name={baby.payload.name} tone={AVATAR_TONES[index % AVATAR_TONES.length]} size={size} />
  );
}
