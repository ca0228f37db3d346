import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { getCallPhase } from './call-phase';
import { HelplineHeader } from './helpline-header';
import { MissedCallView } from './missed-call-view';
import { QueueView } from './queue-view';
import { useHelpline } from './use-helpline';
import { Screen } from '../../ui/layout/screen';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { useCallAssignment } from '../call/use-call-assignment';

export function WaitingScreen(): ReactNode {
  const { data, isFetched } = useHelpline();
  const { assignedCallId } = useCallAssignment();
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  const call = data?.latestCall ?? null;
  const phase = getCallPhase(call);
  const isActiveElsewhere = phase === 'active' && call?.id !== assignedCallId;
  const isFinished = isFetched && (phase === 'none' || phase === 'completed' || isActiveElsewhere);

  // `CallNavigator` opens this phone's accepted call over this screen, which closes only once it
  // has the focus again.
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
