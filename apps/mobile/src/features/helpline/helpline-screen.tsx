import { isCallOpen, type CallTopic } from '@baby-tracker/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { openCallScreen } from './call-banner';
import { HelplineHero } from './helpline-hero';
import { HelplineNotice } from './helpline-notice';
import { StartCallButton } from './start-call-button';
import { TopicPicker } from './topic-picker';
import { useCallSummary } from './use-call-summary';
import { useHelpline } from './use-helpline';
import { useRequestCall } from './use-request-call';
import { Button } from '../../ui/controls/button';
import { SwitchRow } from '../../ui/controls/switch-row';
import { useOverlays } from '../../ui/feedback/overlays';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Centered } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { useBabies } from '../babies/babies-provider';
import { CheckoutControls } from '../subscription/checkout-controls';
import { PlanPicker } from '../subscription/plan-picker';
import { useEntitlement } from '../subscription/use-entitlement';
import { usePaywall } from '../subscription/use-paywall';

function HelplineLinks(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={NotebookText}
        tone="diaper"
        title="Your calls"
        detail="Care plans from your consultants"
        onPress={() => router.navigate('/your-calls')}
      />
      <ListRow
        icon={Stethoscope}
        tone="growth"
        title="Warning signs"
        detail="When to call a doctor instead"
        onPress={() => router.navigate('/warning-signs')}
      />
    </ListGroup>
  );
}

function SummaryOption({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  const { activeBaby } = useBabies();
  return (
    <ListGroup>
      <SwitchRow
        icon={ClipboardList}
        tone="pump"
        title="Attach a summary"
        detail={`${activeBaby.payload.name}’s last 3 days`}
        isOn={isOn}
        onChange={onChange}
      />
      {isOn && (
        <ListRow
          icon={Eye}
          title="Preview the summary"
          onPress={() => router.navigate('/sheets/summary-preview')}
        />
      )}
    </ListGroup>
  );
}

function CheckingScreen(): ReactNode {
  const { primary } = useColors();
  return (
    <Screen>
      <HelplineHero isSubscribed={false} />
      <Centered gap={12}>
        <ActivityIndicator aria-hidden size="large" color={primary} />
        <Text color="textMuted">Checking your subscription…</Text>
      </Centered>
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
  const summary = useCallSummary() ?? null;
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
        params: {
          topic,
          hasSummary: String(hasSummary),
          productId: paywall.selectedOffer?.productId,
        },
      });
    }
  }

  if (latestCall && isCallOpen(latestCall)) {
    const label = latestCall.status === 'active' ? 'Return to your call' : 'Return to the queue';
    return (
      <Screen footer={<Button label={label} onPress={() => openCallScreen(latestCall)} />}>
        <HelplineHero isSubscribed />
        <HelplineLinks />
      </Screen>
    );
  }
  if (checkStatus === 'checking') {
    return <CheckingScreen />;
  }
  return (
    <Screen footer={<StartCallButton requester={requester} onPress={startCall} />}>
      <HelplineHero isSubscribed={isActive} />
      <HelplineNotice />
      {!isActive && (
        <>
          <PlanPicker paywall={paywall} />
          <CheckoutControls paywall={paywall} isPrimary={false} />
        </>
      )}
      <Section title="What’s on your mind?">
        <TopicPicker value={topic} onChange={setTopic} />
      </Section>
      <SummaryOption isOn={hasSummary} onChange={setHasSummary} />
      <HelplineLinks />
    </Screen>
  );
}
