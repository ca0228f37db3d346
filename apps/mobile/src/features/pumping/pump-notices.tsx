import { getPumpConnectionState } from '@baby-tracker/domain';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { use, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { usePumpController, usePumpState } from './pump-provider';
import { usePumpSession } from './use-pump-sessions';
import { Notice } from '../../ui/feedback/notice';
import { useToneColors, type Tone } from '../../ui/theme/theme';
import { openEntryForm } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';
import { IsBannerDockedContext } from '../timers/timer-banner';
import { useActiveTimers, useTimerActions } from '../timers/use-timers';

/** Above the tab bar it fills the width, as a banner does. */
function DockableNotice(props: ComponentProps<typeof Notice> & { tone: Tone }): ReactNode {
  const { tint } = useToneColors(props.tone);
  return (
    <View style={use(IsBannerDockedContext) && { backgroundColor: tint, paddingHorizontal: 6 }}>
      <Notice {...props} />
    </View>
  );
}

export function WriteFailureNotice(): ReactNode {
  const hasWriteFailure = useStore(usePumpController().status, (status) => status.hasWriteFailure);
  return (
    hasWriteFailure && (
      <DockableNotice
        tone="danger"
        message="Your pumping isn’t saved yet. Your phone may be out of space. Free some up and we’ll save it."
      />
    )
  );
}

/** A timer that runs beside the paired pump's session would save the same pumping twice. */
export function DuplicateTimerNotice(): ReactNode {
  const [timer] = useActiveTimers('pump_timer') ?? [];
  const { discardTimer } = useTimerActions();
  const connectionState = usePumpState(getPumpConnectionState);
  if (timer === undefined || connectionState !== 'session_active') {
    return null;
  }
  return (
    <DockableNotice
      tone="bottle"
      message="Your pump is logging this too."
      action={{ label: 'Discard timer', onPress: () => discardTimer(timer) }}
    />
  );
}

export function LinkLossNotice(): ReactNode {
  const { dispatchEvent } = usePumpController();
  const { formatTime } = useFormatter();
  const session = usePumpSession(usePumpState((state) => state.linkLossSessionId));
  const endedAt = session?.payload.endedAt ?? null;
  if (!session || endedAt === null) {
    return null;
  }
  return (
    <DockableNotice
      tone="pump"
      icon={BluetoothOff}
      message={`We lost the connection to your pump. The session is saved up to ${formatTime(endedAt)}.`}
      action={{
        label: 'Review',
        onPress: () => {
          openEntryForm('pump_session', session);
          return dispatchEvent({ type: 'link_loss_notice_closed' });
        },
      }}
    />
  );
}
