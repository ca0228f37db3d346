import type { ReminderTarget } from '@baby-tracker/domain';
import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../services/services';
import { useLocalValue } from '../account/use-local-value';
import { ACTIVE_BABY_ID, useBabies } from '../babies/babies-provider';
import { startLogging } from '../entries/entry-kinds';

/** Switches to the baby of a tapped reminder, and opens the screen that logs its entry. */
export function ReminderTapHandler(): null {
  const { notifications } = useServices();
  const { babies, activeBaby } = useBabies();
  const [, setActiveBabyId] = useLocalValue(ACTIVE_BABY_ID);
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const pendingTargetRef = useRef<ReminderTarget>(null);

  async function activateBaby(babyId: string): Promise<boolean> {
    if (babyId === activeBaby.id) {
      return true;
    }
    return babies.some(({ id }) => id === babyId) && (await setActiveBabyId(babyId)) !== null;
  }

  const openPendingTarget = useEffectEvent(async () => {
    const target = pendingTargetRef.current;
    // A tap must not cover an active call.
    if (target === null || pathname === '/call') {
      pendingTargetRef.current = null;
      return;
    }
    // An open sheet closes first, and can ask about its edits. Its baby must not change under it,
    // and iOS cannot push a screen above it. Navigating from outside the "(parent)" group would
    // mount that group's layout a second time.
    if (pathname.startsWith('/sheets/') || (!segments.includes('(parent)') && router.canGoBack())) {
      router.back();
      return;
    }
    pendingTargetRef.current = null;
    if (await activateBaby(target.babyId ?? activeBaby.id)) {
      startLogging(target.entryType);
    }
  });

  useEffect(() => void openPendingTarget(), [pathname]);
  useEffect(
    () =>
      notifications.subscribeToTaps((target) => {
        pendingTargetRef.current = target;
        void openPendingTarget();
      }),
    [notifications],
  );
  return null;
}
