import { isCallOpen, type Call, type CallTopic } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { openCallScreen } from './call-banner';
import { HelplineHero } from './helpline-hero';
import { HelplineLinks } from './helpline-links';
import { HelplineNotice } from './helpline-notice';
import { StartCallButton } from './start-call-button';
import { SummaryOption } from './summary-option';
import { TopicPicker } from './topic-picker';
import { useCallSummary } from './use-call-summary';
import { useHelpline } from './use-helpline';
import { useRequestCall } from './use-request-call';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useOverlays } from '../../ui/feedback/overlays';
import { IconBadge } from '../../ui/icon';
import { Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Centered } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { CheckoutControls } from '../subscription/checkout-controls';
import { PlanPicker } from '../subscription/plan-picker';
import { useEntitlement } from '../subscription/use-entitlement';
import { usePaywall } from '../subscription/use-paywall';

function CheckingView({ isSubscribed }: { isSubscribed: boolean }): ReactNode {
  const { primary } = useColors();
  return (
    <Screen>
      <HelplineHero isSubscribed={isSubscribed} />
      <Centered gap={12}>
        <ActivityIndicator aria-hidden size="large" color={primary} />
        <Text color="textMuted">Checking your subscription…</Text>
      </Centered>
      <HelplineLinks />
    </Screen>
  );
}

function OpenCallView({ call }: { call: Call }): ReactNode {
  const isWaiting = call.status === 'waiting';
  const label = isWaiting ? 'Return to the queue' : 'Open the call';
  return (
    <Screen footer={<Button label={label} onPress={() => openCallScreen(call)} />}>
      <HelplineHero isSubscribed />
      <EmptyState
        illustration={<IconBadge glyph={Video} tone="pump" size={56} />}
        title={isWaiting ? 'Your request is in' : 'Your call has started'}
        message={
          isWaiting ? 'Keep the app open. Your call starts when a consultant is free.' : undefined
        }
      />
      <HelplineLinks />
    </Screen>
  );
}

export function HelplineScreen(): ReactNode {
  const { showToast } = useOverlays();
  const { isActive, checkStatus } = useEntitlement();
  const latestCall = useHelpline().data?.latestCall;
  const [topic, setTopic] = useState<CallTopic>('latch_pain');
  const [hasSummary, setHasSummary] = useState(false);
  const summary = useCallSummary(hasSummary);
  const requester = useRequestCall(() => router.navigate('/waiting'));
  const paywall = usePaywall({
    onSubscribed: () => showToast({ message: 'You’re subscribed. Call whenever you need.' }),
  });

  async function startCall(): Promise<void> {
    if (isActive) {
      await requester.requestCall({ topic, summary: hasSummary ? summary : null });
    } else {
      router.navigate({
        pathname: '/paywall',
        params: { topic, productId: paywall.selectedOffer?.productId },
      });
    }
  }

  if (latestCall && isCallOpen(latestCall)) {
    return <OpenCallView call={latestCall} />;
  }
  if (checkStatus === 'checking') {
    return <CheckingView isSubscribed={isActive} />;
  }
  return (
    <Screen footer={<StartCallButton requester={requester} onPress={startCall} />}>
      <HelplineHero isSubscribed={isActive} />
      <HelplineNotice />
      <Section title="What’s on your mind?">
        <TopicPicker value={topic} onChange={setTopic} />
      </Section>
      {isActive ? (
        <SummaryOption isOn={hasSummary} onChange={setHasSummary} />
      ) : (
        <Section title="Choose a plan">
          <PlanPicker paywall={paywall} />
          <CheckoutControls paywall={paywall} variant="plain" />
        </Section>
      )}
      <HelplineLinks />
    </Screen>
  );
}
