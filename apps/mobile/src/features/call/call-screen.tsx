import type { Call } from '@baby-tracker/domain';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { ActiveCall } from './active-call';
import { CallStatusScreen } from './call-status-screen';
import { KeepAwake } from './keep-awake';
import { isPermanentError, useCall, useHangUp } from './use-call';
import { useCallAssignment } from './use-call-assignment';
import { useHangUpGuard } from './use-hang-up-guard';
import { Button } from '../../ui/controls/button';
import { useOverlays } from '../../ui/feedback/overlays';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { useAccount } from '../account/use-account';

/** Leaves the screen. `call` is the last state that this account was allowed to read. */
function FinishedCall({ call }: { call: Call | undefined }): ReactNode {
  const isConsultant = useAccount().profile.role === 'consultant';
  const { showToast } = useOverlays();
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();

  const leaveScreen = useEffectEvent(() => {
    if (isConsultant && call?.status === 'ended') {
      router.replace({ pathname: '/sheets/call-note', params: { id: call.id } });
      return;
    }
    if (isConsultant && call?.connectedAt === null) {
      showToast({ message: 'The call didn’t connect. It’s back in the queue.', isError: true });
    }
    closeScreen();
  });

  useEffect(() => {
    if (isFocused) {
      leaveScreen();
    }
  }, [isFocused]);

  return <CallStatusScreen icon={PhoneOff} title="Call ended" />;
}

function CallContent({ callId }: { callId: string }): ReactNode {
  const { isExpired } = useAccount();
  const { data: call, error, refetch } = useCall(callId);
  const { hasHungUp, hangUpCall } = useHangUp(callId);
  const { assignedCallId, assignCall } = useCallAssignment();
  // Joining must not wait for the disk, or fail with it.
  const [isOnThisPhone, setIsOnThisPhone] = useState(assignedCallId === callId);
  const [joinCount, setJoinCount] = useState(1);
  const closeScreen = useCloseScreen();
  const isRefused = isExpired || (error !== null && isPermanentError(error));
  const isFinished = isRefused || (call !== undefined && call.status !== 'active');
  useHangUpGuard(isOnThisPhone && call !== undefined && !isFinished && !hasHungUp, hangUpCall);

  function setAssignment(isAssigned: boolean): void {
    setIsOnThisPhone(isAssigned);
    void assignCall(isAssigned ? callId : null);
  }

  if (isFinished) {
    return <FinishedCall call={call} />;
  }
  if (hasHungUp) {
    return (
      <CallStatusScreen
        icon={PhoneOff}
        title="Ending the call…"
        message="Your camera and microphone are off."
      >
        <Button label="Close" variant="tinted" onPress={closeScreen} />
      </CallStatusScreen>
    );
  }
  if (!isOnThisPhone) {
    return (
      <CallStatusScreen
        icon={Smartphone}
        title="Call on your other phone"
        message="Your camera and microphone are off on this phone."
      >
        <Button label="Continue here" onPress={() => setAssignment(true)} />
        <Button label="Close" variant="tinted" onPress={closeScreen} />
      </CallStatusScreen>
    );
  }
  if (call !== undefined) {
    return (
      <>
        <ActiveCall
          key={joinCount}
          call={call}
          onRejoin={() => setJoinCount(joinCount + 1)}
          onReplaced={() => setAssignment(false)}
          onHangUp={hangUpCall}
        />
        <KeepAwake />
      </>
    );
  }
  if (error !== null) {
    return (
      <CallStatusScreen icon={CloudOff} title="We can’t reach your call" message={error.message}>
        <Button label="Try again" onPress={refetch} />
        <Button label="Hang up" variant="tinted" tone="danger" onPress={hangUpCall} />
      </CallStatusScreen>
    );
  }
  return (
    <CallStatusScreen icon={Phone} title="Opening your call…">
      <Button label="Close" variant="tinted" onPress={closeScreen} />
    </CallStatusScreen>
  );
}

/** `AppStack` shows this route dark in both themes, so that it does not compete with the video. */
export function CallScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {useIsFocused() && <StatusBar style="light" />}
      <CallContent key={id} callId={id} />
    </>
  );
}
