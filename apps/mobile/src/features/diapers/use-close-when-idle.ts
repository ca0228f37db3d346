import { MINUTE_MS } from '@baby-tracker/domain';
import { useEffect, useEffectEvent } from 'react';

import { useClockValue } from '../../services/use-clock';
import { useCloseScreen } from '../../ui/layout/use-close-screen';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Closes the screen `IDLE_TIMEOUT_MS` after `idleSince`, which is null while it is in use. */
export function useCloseWhenIdle(idleSince: number | null): void {
  const closeScreen = useEffectEvent(useCloseScreen());
  const hasTimedOut = useClockValue(
    (now) => idleSince !== null && now - idleSince >= IDLE_TIMEOUT_MS,
  );

  useEffect(() => {
    if (hasTimedOut) {
      closeScreen();
    }
  }, [hasTimedOut]);
}
