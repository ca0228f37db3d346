import type { Baby } from '@baby-tracker/domain';
import { useLocalSearchParams } from 'expo-router';

import { useBabies } from './babies-provider';

/** Returns the baby in the route's `babyId` parameter, or the active baby without it. */
export function useRouteBaby(): Baby {
  const { babyId } = useLocalSearchParams<{ babyId?: string }>();
  const { babies, activeBaby } = useBabies();
  return babies.find(({ id }) => id === babyId) ?? activeBaby;
}
