import { formatTimeSince } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { openPumpSession } from './pump-routes';
import { useLastPumpSession, type PumpSession } from './use-pump-sessions';
import { useClockValue } from '../../services/use-clock';
import { PumpIcon } from '../../ui/art/activity-icons';
import { StatCard } from '../../ui/layout/card';
import { startLogging } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';

const CARD_PROPS = { icon: PumpIcon, tone: 'pump', label: 'Last pump' } as const;

function LastSessionCard({ session }: { session: PumpSession }): ReactNode {
  const { formatVolume } = useFormatter();
  const timeSince = useClockValue((now) => formatTimeSince(session.occurredAt, now));
  const { totalMl } = session.payload;
  const text =
    totalMl === null
      ? { value: timeSince, detail: 'Volume missing · Add' }
      : { value: formatVolume(totalMl), detail: timeSince };
  return <StatCard {...CARD_PROPS} {...text} onPress={() => openPumpSession(session)} />;
}

export function PumpCard(): ReactNode {
  const session = useLastPumpSession();
  if (session === null) {
    return (
      <StatCard
        {...CARD_PROPS}
        value="None yet"
        detail="Tap to log one"
        onPress={() => startLogging('pump_session')}
      />
    );
  }
  return session && <LastSessionCard session={session} />;
}
