import type { ReactNode } from 'react';

import { DuplicateTimerNotice, LinkLossNotice, WriteFailureNotice } from './pump-notices';
import { openPumpTimer } from './pump-routes';
import { useRunningPumpLabel } from './use-running-pump-label';
import { useRunningPumpActions, useRunningPumps, type RunningPump } from './use-running-pumps';
import { useCurrentMinute } from '../../services/use-clock';
import { useFormatter } from '../forms/use-formatter';
import { TimerBanner } from '../timers/timer-banner';

function PumpBanner({ pump }: { pump: RunningPump }): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const { icon, title } = useRunningPumpLabel(pump);
  const { getPumpSeconds } = useRunningPumpActions();
  return (
    <TimerBanner
      icon={icon}
      tone="pump"
      title={title}
      detail={`Started ${formatRelativeTime(pump.occurredAt, useCurrentMinute())}`}
      getSeconds={(now) => getPumpSeconds(pump, now)}
      onPress={() => openPumpTimer(pump)}
    />
  );
}

/** `hasHeroCard` omits the first running pump, which `PumpHeroCard` shows. */
export function PumpBanners({ hasHeroCard = false }: { hasHeroCard?: boolean }): ReactNode {
  const pumps = useRunningPumps() ?? [];
  return (
    <>
      <WriteFailureNotice />
      <DuplicateTimerNotice />
      <LinkLossNotice />
      {pumps.slice(hasHeroCard ? 1 : 0).map((pump) => (
        <PumpBanner key={pump.id} pump={pump} />
      ))}
    </>
  );
}
