import type { Call } from '@baby-tracker/domain';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { openCall } from '../call/open-call';
import { useCallAssignment } from '../call/use-call-assignment';

/** Opens this phone's active call after a relaunch, or after a lost response to Accept. */
export function useOpenAssignedCall(activeCall: Call | null): void {
  const { assignedCallId } = useCallAssignment();
  const pathname = usePathname();
  const activeCallId = activeCall?.id;

  const openIfAssigned = useEffectEvent(() => {
    if (activeCallId === assignedCallId && pathname === '/queue') {
      openCall(activeCallId);
    }
  });

  useEffect(() => openIfAssigned(), [activeCallId]);
}
