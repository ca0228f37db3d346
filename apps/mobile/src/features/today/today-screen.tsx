import { calculateTotals, ENTRY_TYPES, getDayOfLife, type EntryTotals } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { DayTimeline } from './day-timeline';
import { LeadCard, SecondaryFeedingCard, useLeadType } from './lead-card';
import { LiveBanners } from './live-banners';
import { QuickButtons } from './quick-buttons';
import { useToday } from '../../services/use-clock';
import { MotherAndBaby } from '../../ui/art/mother-and-baby';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { StatGrid } from '../../ui/layout/card';
import { Screen } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stacks';
import { useIsCompact } from '../../ui/theme/theme';
import { ConnectionNotice } from '../account/connection-notice';
import { useBabies } from '../babies/babies-provider';
import { BabySwitcherButton } from '../babies/baby-switcher';
import { InvitationNotice } from '../caregivers/invitation-notice';
import { DiaperCard } from '../diapers/diaper-card';
import { useEntriesByDate, useLatestEntry } from '../entries/use-entries';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { GrowthCard } from '../growth/growth-card';
import { IntakeCard } from '../guidance/intake-card';
import { LockScreenOffer } from '../lock-screen/lock-screen-offer';
import { SleepCard } from '../sleep/sleep-card';
import { useActiveTimers } from '../timers/use-timers';

/** Until this day of life, intake is a parent's main question and comes before the day's totals. */
const LAST_INTAKE_PRIORITY_DAY = 14;

/** Returns whether the active baby has neither an entry nor a running timer. */
function useIsLogEmpty(): boolean | undefined {
  const { activeBaby } = useBabies();
  const latestEntry = useLatestEntry(ENTRY_TYPES);
  const feedTimers = useActiveTimers('feed_timer');
  const pumpTimers = useActiveTimers('pump_timer');
  const sleepTimers = useActiveTimers('sleep_timer');
  if (latestEntry === undefined || !feedTimers || !pumpTimers || !sleepTimers) {
    return undefined;
  }
  const hasTimer = [...feedTimers, ...pumpTimers, ...sleepTimers].some(
    ({ babyId }) => babyId === null || babyId === activeBaby.id,
  );
  return latestEntry === null && !hasTimer;
}

function EmptyLog(): ReactNode {
  const isCompact = useIsCompact();
  return (
    <EmptyState
      illustration={!isCompact && <MotherAndBaby size={170} />}
      title="No entries yet — tap a button to log the first one."
    >
      <Button
        label="Import from another app"
        icon={Download}
        variant="tinted"
        size="minimum"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

function DayTotals({ totals }: { totals: EntryTotals }): ReactNode {
  const trackedTypes = useTrackedTypes();
  return (
    <>
      <StatGrid>
        <SecondaryFeedingCard />
        {trackedTypes.includes('diaper') && <DiaperCard counts={totals} />}
        {trackedTypes.includes('sleep') && <SleepCard todaySeconds={totals.sleepSeconds} />}
        <GrowthCard />
      </StatGrid>
      <DayTimeline totals={totals} />
    </>
  );
}

function DaySummary(): ReactNode {
  const { activeBaby } = useBabies();
  const today = useToday();
  const entries = useEntriesByDate(ENTRY_TYPES, { firstDate: today, lastDate: today });
  const isLogEmpty = useIsLogEmpty();
  if (entries === undefined || isLogEmpty === undefined) {
    return null;
  }
  const dayOfLife = getDayOfLife(activeBaby.payload.birthDate, today);
  const isIntakeFirst = !isLogEmpty && dayOfLife <= LAST_INTAKE_PRIORITY_DAY;
  return (
    <>
      {isIntakeFirst && <IntakeCard />}
      {isLogEmpty ? <EmptyLog /> : <DayTotals totals={calculateTotals(entries)} />}
      {!isIntakeFirst && <IntakeCard />}
    </>
  );
}

export function TodayScreen(): ReactNode {
  const { activeBaby } = useBabies();
  const leadType = useLeadType();
  return (
    <Screen
      header={
        <Row>
          <BabySwitcherButton />
          <IconButton label="Share" icon={Share} onPress={() => router.navigate('/share')} />
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => router.navigate('/settings')}
          />
        </Row>
      }
      bottomBar={<QuickButtons />}
    >
      <LeadCard />
      <LiveBanners
        feedCardBabyId={leadType === 'feed' ? activeBaby.id : undefined}
        hasPumpHeroCard={leadType === 'pump_session'}
      />
      <LockScreenOffer />
      <ConnectionNotice />
      <InvitationNotice />
      <DaySummary />
    </Screen>
  );
}
