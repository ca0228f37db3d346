import type { CallTopic } from '@baby-tracker/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { HelplineHero } from './helpline-hero';
import { HelplineLinks } from './helpline-links';
import { HelplineNotice } from './helpline-notice';
import { StartCallButton } from './start-call-button';
import { SummaryOption } from './summary-option';
import { TopicPicker } from './topic-picker';
import { useCallSummary } from './use-call-summary';
import { useRequestCall } from './use-request-call';
import { useOverlays } from '../../ui/feedback/overlays';
import { Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { CheckoutControls } from '../subscription/checkout-controls';
import { PlanPicker } from '../subscription/plan-picker';
import { useEntitlement } from '../subscription/use-entitlement';
import { usePaywall } from '../subscription/use-paywall';

/** The topic picker with the summary option or, without an entitlement, the plans. */
export function CallRequestView(): ReactNode {
  const { showToast } = useOverlays();
  const { isActive } = useEntitlement();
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
          <CheckoutControls paywall={paywall} variant="tinted" />
        </Section>
      )}
      <HelplineLinks />
    </Screen>
  );
}
