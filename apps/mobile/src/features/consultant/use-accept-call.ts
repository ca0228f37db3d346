import { acceptCallEndpoint, type QueuedCall } from '@baby-tracker/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useOverlays } from '../../ui/feedback/overlays';
import { useAccount } from '../account/use-account';
import { invalidateServerQueries } from '../account/use-server-query';
import { openCall } from '../call/open-call';
import { useCallAssignment } from '../call/use-call-assignment';
import { useMediaCheck } from '../call/use-media-check';

interface CallAcceptance {
  /** The request that is being accepted. */
  pendingCallId: string | null;
  acceptCall: (call: QueuedCall) => void;
}

export function useAcceptCall(): CallAcceptance {
  const { api } = useAccount();
  const { showToast } = useOverlays();
  const { assignCall } = useCallAssignment();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const checkMedia = useMediaCheck();

  async function acceptCall(call: QueuedCall): Promise<void> {
    // The permission prompts come first, so that they do not use up the join timeout.
    if ((await checkMedia(call)) === null) {
      return;
    }
    // The server can accept the request and its response still be lost.
    await assignCall(call.id);
    const result = await api.sendRequest(acceptCallEndpoint, { callId: call.id });
    invalidateServerQueries(queryClient, 'helpline_changed');
    if (result.status === 'ok') {
      openCall(call.id);
      return;
    }
    // After a lost response, `useOpenAssignedCall` may already have opened the call.
    if (navigation.isFocused()) {
      showToast({ message: result.message, isError: true });
    }
    if (result.status === 'refused') {
      await assignCall(null);
    }
  }

  const acceptance = useMutation({ mutationFn: acceptCall });
  return {
    pendingCallId: acceptance.isPending ? acceptance.variables.id : null,
    acceptCall: acceptance.mutate,
  };
}
