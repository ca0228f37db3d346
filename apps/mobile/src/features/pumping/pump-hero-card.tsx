import { formatTimeSince, joinDetails } from '@baby-tracker/domain';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { openPumpSession, openPumpTimer } from './pump-routes';
import { useLastPumpSession, useTodayPumpTotals, type PumpSession } from './use-pump-sessions';
import { useRunningPumpLabel } from './use-running-pump-label';
import { useRunningPumpActions, useRunningPumps, type RunningPump } from './use-running-pumps';
import { useClockValue, useCurrentMinute } from '../../services/use-clock';
import { BottleIcon, PumpIcon } from '../../ui/art/activity-icons';
import { Button } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { Touchable } from '../../ui/controls/touchable';
import { CardLabel, HeroCard } from '../../ui/layout/card';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { openEntryForm } from '../entries/entry-kinds';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { useFormatter } from '../forms/use-formatter';
import { Stopwatch } from '../timers/stopwatch';

function RunningSummary({ pump }: { pump: RunningPump }): ReactNode {
  const { icon, title } = useRunningPumpLabel(pump);
  const { getPumpSeconds } = useRunningPumpActions();
  return (
    <Touchable
      label={`${title}. Open the timer`}
      onPress={() => openPumpTimer(pump)}
      style={{ gap: 4 }}
    >
      <CardLabel icon={icon} tone="pump" label={title} />
      <Stopwatch variant="timerCompact" getSeconds={(now) => getPumpSeconds(pump, now)} />
    </Touchable>
  );
}

function LastSessionSummary({ session }: { session: PumpSession }): ReactNode {
  const { formatRelativeTime, formatVolume } = useFormatter();
  const pumpedMl = useTodayPumpTotals()?.pumpedMl ?? 0;
  const label = `Last pump · ${formatRelativeTime(session.occurredAt, useCurrentMinute())}`;
  const timeSince = useClockValue((now) => formatTimeSince(session.occurredAt, now));
  const { totalMl } = session.payload;
  const description = joinDetails([
    totalMl === null ? 'Tap to add the volume' : `Pumped ${formatVolume(totalMl)}`,
    pumpedMl > 0 && `${formatVolume(pumpedMl)} today`,
  ]);
  return (
    <Touchable
      label={`${label}, ${timeSince}, ${description}`}
      onPress={() => openPumpSession(session)}
    >
      <CardLabel icon={PumpIcon} tone="pump" label={label} />
      <Text variant="display" style={{ marginTop: 8, marginBottom: 2 }}>
        {timeSince}
      </Text>
      <Text color="textMuted">{description}</Text>
    </Touchable>
  );
}

function IdleSummary({ lastSession }: { lastSession: PumpSession | null }): ReactNode {
  const isCompact = useIsCompact();
  return lastSession ? (
    <LastSessionSummary session={lastSession} />
  ) : (
    <>
      <CardLabel icon={PumpIcon} tone="pump" label="First pump" />
      <Text variant={isCompact ? 'title' : 'display'}>Ready to pump</Text>
    </>
  );
}

/** Today's main card for a parent who does not breastfeed: the last session or the running one. */
export function PumpHeroCard(): ReactNode {
  const pumps = useRunningPumps();
  const lastSession = useLastPumpSession();
  const { startPump, stopPump } = useRunningPumpActions();
  const tracksBottles = useTrackedTypes().includes('bottle');
  if (pumps === undefined || lastSession === undefined) {
    return null;
  }
  const [pump] = pumps;
  return (
    <DoubleTapGuard state={pump?.id}>
      <HeroCard tone="pump">
        {pump ? <RunningSummary pump={pump} /> : <IdleSummary lastSession={lastSession} />}
        <Row wraps style={{ marginTop: 8 }}>
          {pump ? (
            <Button
              grows
              label="Stop"
              accessibilityLabel="Stop pumping"
              tone="pump"
              onPress={() => stopPump(pump)}
            />
          ) : (
            <Button
              grows
              label="Start"
              accessibilityLabel="Start pumping"
              icon={Play}
              isIconFilled
              tone="pump"
              onPress={startPump}
            />
          )}
          {tracksBottles && (
            <Button
              label="Bottle"
              accessibilityLabel="Log a bottle"
              icon={BottleIcon}
              variant="surface"
              tone="bottle"
              onPress={() => openEntryForm('bottle')}
            />
          )}
        </Row>
      </HeroCard>
    </DoubleTapGuard>
  );
}
