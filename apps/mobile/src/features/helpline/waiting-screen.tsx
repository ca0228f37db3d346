import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { getCallPhase } from './call-phase';
import { HelplineHeader } from './helpline-header';
import { MissedCallView } from './missed-call-view';
import { QueueView } from './queue-view';
import { useHelpline } from './use-helpline';
import { Screen } from '../../ui/layout/screen';
import { useCloseScreen } from '../../ui/layout/use-close-screen';

export function WaitingScreen(): ReactNode {
  const { data, isFetched } = useHelpline();
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  const call = data?.latestCall ?? null;
  const phase = getCallPhase(call);
  const isFinished = isFetched && (phase === 'none' || phase === 'completed');

  // An acceptance alone does not trigger this, because `CallNavigator` then opens the call over
  // this screen. The focus that returns when the Call screen closes does.
  const closeIfObsolete = useEffectEvent(() => {
    if (isFinished || phase === 'active') {
      closeScreen();
    }
  });
  useEffect(() => {
    if (isFocused) {
      closeIfObsolete();
    }
  }, [isFocused, isFinished]);

  if (call !== null && phase === 'waiting') {
    return <QueueView call={call} />;
  }
  if (call !== null && phase === 'missed') {
    return <MissedCallView call={call} />;
  }
  return <Screen header={<HelplineHeader closeAction="minimize" />} />;
}
