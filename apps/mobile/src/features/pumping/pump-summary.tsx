import {
  formatCount,
  formatDuration,
  getEntryDurationSeconds,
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
  const { formatRelativeTime, formatVolume } = useFormatter();
  const now = useCurrentMinute();
  const session = useLastPumpSession();
  if (!session) {
    return null;
  }
  const { totalMl } = session.payload;
  const durationSeconds = getEntryDurationSeconds(session);
  return (
    <ListRow
      icon={PumpIcon}
      tone="pump"
      title={joinDetails(['Last pump', totalMl !== null && formatVolume(totalMl)])}
      detail={joinDetails([
        formatRelativeTime(session.occurredAt, now),
        durationSeconds !== null && formatDuration(durationSeconds),
        totalMl === null && 'volume missing',
      ])}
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
      title={joinDetails([
        'Today',
        missingVolumeCount < pumpSessionCount && formatVolume(pumpedMl),
      ])}
      detail={joinDetails([
        formatCount(pumpSessionCount, 'session'),
        missingVolumeCount > 0 && `${missingVolumeCount} without a volume`,
      ])}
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
