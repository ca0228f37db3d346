import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { DuplicateTimerNotice, WriteFailureNotice } from './pump-notices';
import { IdleReadout, RunningReadout } from './pump-readout';
import { PumpSummary } from './pump-summary';
import { useRunningPumpActions, useRunningPumps, type RunningPump } from './use-running-pumps';
import { Button } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Centered, Row } from '../../ui/layout/stacks';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useCloseAfterTimer } from '../timers/use-close-after-timer';

function openManualEntry(): void {
  router.replace(ENTRY_KINDS.pump_session.formPath);
}

function IdleButtons(): ReactNode {
  const { startPump } = useRunningPumpActions();
  return (
    <Row wraps>
      <Button label="Manual" icon={Pencil} variant="tinted" tone="pump" onPress={openManualEntry} />
      <Button grows label="Start timer" icon={Play} isIconFilled tone="pump" onPress={startPump} />
    </Row>
  );
}

function RunningButtons({ pump }: { pump: RunningPump }): ReactNode {
  const { stopPump, discardPump } = useRunningPumpActions();
  return (
    <Row wraps>
      <Button label="Discard" variant="tinted" onPress={() => discardPump(pump)} />
      <Button grows label="Stop and save" icon={Check} onPress={() => stopPump(pump)} />
    </Row>
  );
}

/** Shows the running pump in the `id` parameter, or the first one without it. */
export function PumpScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const pump = useRunningPumps()?.find((candidate) => id === undefined || candidate.id === id);
  useCloseAfterTimer(pump !== undefined);

  return (
    <Screen
      header={
        <StackHeader
          title="Pump"
          tone="pump"
          closeAction="minimize"
          action={
            pump && <Button label="Manual" variant="plain" tone="pump" onPress={openManualEntry} />
          }
        />
      }
      footer={
        <DoubleTapGuard state={pump?.id}>
          {pump ? <RunningButtons pump={pump} /> : <IdleButtons />}
        </DoubleTapGuard>
      }
    >
      <WriteFailureNotice />
      <DuplicateTimerNotice />
      <Centered gap={8}>{pump ? <RunningReadout pump={pump} /> : <IdleReadout />}</Centered>
      <PumpSummary showsPairing={pump === undefined} />
    </Screen>
  );
}
