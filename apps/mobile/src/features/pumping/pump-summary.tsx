import {
  describeEntry,
  formatCount,
  getPumpConnectionState,
  joinDetails,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { CONNECTION_LABELS } from './paired-pump-view';
import { usePumpState } from './pump-provider';
import { openPumpSession } from './pump-routes';
import { useLastPumpSession, useTodayPumpTotals } from './use-pump-sessions';
import { useCurrentMinute } from '../../services/use-clock';
import { PumpIcon } from '../../ui/art/activity-icons';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { useFormatter } from '../forms/use-formatter';

function LastSessionRow(): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const session = useLastPumpSession();
  if (!session) {
    return null;
  }
  const { totalMl } = session.payload;
  const volumeProps =
    totalMl === null
      ? ({ detail: 'Volume missing · Add', detailColor: 'pump' } as const)
      : {
          detail: describeEntry(session, formatter).detail,
          value: formatter.formatVolume(totalMl),
        };
  return (
    <ListRow
      {...volumeProps}
      icon={PumpIcon}
      tone="pump"
      title={`Last pump, ${formatter.formatRelativeTime(session.occurredAt, now)}`}
      onPress={() => openPumpSession(session)}
    />
  );
}

function TodayRow(): ReactNode {
  const { formatVolume } = useFormatter();
  const totals = useTodayPumpTotals();
  if (totals === undefined || totals.pumpSessionCount === 0) {
    return null;
  }
  const { pumpSessionCount, missingVolumeCount, pumpedMl } = totals;
  return (
    <ListRow
      icon={Sun}
      tone="pump"
      title="Today"
      detail={joinDetails([
        formatCount(pumpSessionCount, 'session'),
        missingVolumeCount > 0 && `${missingVolumeCount} without a volume`,
      ])}
      value={missingVolumeCount < pumpSessionCount ? formatVolume(pumpedMl) : undefined}
    />
  );
}

function PairingRow(): ReactNode {
  const pumpName = usePumpState(({ pairedPump }) => pairedPump?.name);
  const connectionState = usePumpState(getPumpConnectionState);
  return (
    <ListRow
      icon={Bluetooth}
      tone="pump"
      title={pumpName ?? 'Pair a Bluetooth pump'}
      detail={
        pumpName === undefined ? 'Log sessions automatically' : CONNECTION_LABELS[connectionState]
      }
      onPress={() => router.navigate('/pump-pairing')}
    />
  );
}

export function PumpSummary({ showsPairing }: { showsPairing: boolean }): ReactNode {
  return (
    <ListGroup>
      <LastSessionRow />
      <TodayRow />
      {showsPairing && <PairingRow />}
    </ListGroup>
  );
}
