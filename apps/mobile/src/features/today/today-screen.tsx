import { calculateTotals, ENTRY_TYPES } from '@baby-tracker/domain';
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

function DaySummary(): ReactNode {
  const today = useToday();
  const isCompact = useIsCompact();
  const trackedTypes = useTrackedTypes();
  const latestEntry = useLatestEntry(ENTRY_TYPES);
  const entries = useEntriesByDate(ENTRY_TYPES, { firstDate: today, lastDate: today });
  if (latestEntry === undefined || entries === undefined) {
    return null;
  }
  if (latestEntry === null) {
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
  const totals = calculateTotals(entries);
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
      <IntakeCard />
    </Screen>
  );
}
