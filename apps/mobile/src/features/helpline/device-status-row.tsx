import type { Call } from '@baby-tracker/domain';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/layout/list';
import { useCallAssignment } from '../call/use-call-assignment';
import { useMediaCheck } from '../call/use-media-check';

/** Says that this phone is ready for `call`, or offers to take a request that another phone made. */
export function DeviceStatusRow({ call }: { call: Call }): ReactNode {
  const { assignedCallId, assignCall } = useCallAssignment();
  const checkMedia = useMediaCheck();

  async function assignToThisPhone(): Promise<void> {
    if ((await checkMedia(call)) !== null) {
      await assignCall(call.id);
    }
  }

  if (assignedCallId !== call.id) {
    return (
      <ListRow
        icon={Smartphone}
        tone="bottle"
        title="Use this phone"
        detail="Take the call here instead"
        onPress={assignToThisPhone}
      />
    );
  }
  return (
    <ListRow
      icon={Check}
      tone="diaper"
      title={call.isVoiceOnly ? 'Microphone ready' : 'Camera and microphone ready'}
      detail={
        call.isVoiceOnly ? 'This call is voice only' : 'Your video is off until the call starts'
      }
    />
  );
}
