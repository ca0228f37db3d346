import { CALL_TOPIC_LABELS, isCallOpen, type Call } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { openCallScreen } from './call-banner';
import { CallRequestView } from './call-request-view';
import { DeviceStatusRow } from './device-status-row';
import { HelplineHero } from './helpline-hero';
import { HelplineLinks } from './helpline-links';
import { useHelpline } from './use-helpline';
import { Button } from '../../ui/controls/button';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Centered } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { CALL_TOPIC_STYLES } from '../call/call-topics';
import { useEntitlement } from '../subscription/use-entitlement';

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
      <Section title={isWaiting ? 'Your request is in' : 'Your call has started'}>
        <ListGroup>
          <ListRow
            {...CALL_TOPIC_STYLES[call.topic]}
            title={CALL_TOPIC_LABELS[call.topic]}
            detail={
              isWaiting
                ? 'Keep the app open while you wait'
                : `With ${call.consultantName ?? 'your consultant'}`
            }
          />
          {isWaiting && <DeviceStatusRow call={call} />}
        </ListGroup>
      </Section>
      <HelplineLinks />
    </Screen>
  );
}

export function HelplineScreen(): ReactNode {
  const { isActive, checkStatus } = useEntitlement();
  const latestCall = useHelpline().data?.latestCall;
  if (latestCall && isCallOpen(latestCall)) {
    return <OpenCallView call={latestCall} />;
  }
  return checkStatus === 'checking' ? (
    <CheckingView isSubscribed={isActive} />
  ) : (
    <CallRequestView />
  );
}
