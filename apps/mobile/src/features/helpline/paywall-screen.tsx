import { CALL_TOPICS } from '@baby-tracker/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';

import { HelplineHeader } from './helpline-header';
import { HelplineHero } from './helpline-hero';
import { HelplineNotice } from './helpline-notice';
import { StartCallButton } from './start-call-button';
import { SummaryOption } from './summary-option';
import { useCallSummary } from './use-call-summary';
import { useRequestCall } from './use-request-call';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { CheckoutControls } from '../subscription/checkout-controls';
import { PlanPicker } from '../subscription/plan-picker';
import { useEntitlement } from '../subscription/use-entitlement';
import { usePaywall } from '../subscription/use-paywall';

const paramsSchema = v.object({
  topic: v.fallback(v.picklist(CALL_TOPICS), 'other'),
  hasSummary: v.fallback(v.picklist(['true', 'false']), 'false'),
  productId: v.fallback(v.optional(v.string()), undefined),
});

function Benefits(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={Video}
        tone="feed"
        title="Any hour, from your sofa"
        detail="Latch pain, low supply, pumping and more"
      />
      <ListRow icon={Lock} tone="diaper" title="Private" detail="Calls are never recorded" />
    </ListGroup>
  );
}

/** A purchase or a restore here goes on to request the call that the route's parameters describe. */
export function PaywallScreen(): ReactNode {
  const params = v.parse(paramsSchema, useLocalSearchParams());
  const { isActive } = useEntitlement();
  const [hasSummary, setHasSummary] = useState(params.hasSummary === 'true');
  const summary = useCallSummary();
  const requester = useRequestCall(() => router.replace('/waiting'));
  const paywall = usePaywall({
    initialProductId: params.productId,
    onSubscribed: () => void startCall(),
  });

  function startCall(): Promise<void> {
    return requester.requestCall({ topic: params.topic, summary: hasSummary ? summary : null });
  }

  if (isActive) {
    return (
      <Screen
        header={<HelplineHeader />}
        footer={<StartCallButton requester={requester} onPress={startCall} />}
      >
        <HelplineNotice />
        <EmptyState
          illustration={<StickerHalo name="star" tone="bottle" />}
          title="You’re subscribed"
          message="We’ll check your camera and microphone, then find you a consultant."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<HelplineHeader />}
      footer={<CheckoutControls paywall={paywall} variant="filled" />}
    >
      <HelplineHero isSubscribed={false} />
      <HelplineNotice />
      <PlanPicker paywall={paywall} />
      <Benefits />
      <SummaryOption isOn={hasSummary} onChange={setHasSummary} />
    </Screen>
  );
}
