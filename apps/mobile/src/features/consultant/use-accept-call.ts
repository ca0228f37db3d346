import { acceptCallEndpoint, type QueuedCall } from '@baby-tracker/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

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
  const queryClient = useQueryClient();
  const checkMedia = useMediaCheck();

  async function acceptCall(call: QueuedCall): Promise<void> {
    // The permission prompts come first, so that they do not use up the join timeout.
    if ((await checkMedia(call)) === null) {
      return;
    }
    const result = await api.sendRequest(acceptCallEndpoint, { callId: call.id });
    invalidateServerQueries(queryClient, 'helpline_changed');
    if (result.status === 'ok') {
      await assignCall(call.id);
      openCall(call.id);
    } else {
      showToast({ message: result.message, isError: true });
    }
  }

  const acceptance = useMutation({ mutationFn: acceptCall });
  return {
    pendingCallId: acceptance.isPending ? acceptance.variables.id : null,
    acceptCall: acceptance.mutate,
  };
}
