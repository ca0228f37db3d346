import { requestCallEndpoint, type Call } from '@baby-tracker/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useSetLatestCall } from './use-helpline';
import { getDataOrThrow } from '../../api/api-client';
import { playTapHaptic } from '../../ui/haptics';
import { useAccount } from '../account/use-account';
import { useCallAssignment } from '../call/use-call-assignment';
import { useMediaCheck } from '../call/use-media-check';
import { ENTITLEMENT_QUERY_KEY } from '../subscription/use-entitlement';

type CallDraft = Pick<Call, 'topic' | 'summary'>;

export interface CallRequester {
  /** Checks the camera and the microphone, then joins the queue. Never rejects. */
  requestCall: (draft: CallDraft) => Promise<void>;
  isRequesting: boolean;
  errorMessage: string | undefined;
}

/** `onQueued` does not run if another screen, such as the accepted call, has opened meanwhile. */
export function useRequestCall(onQueued?: () => void): CallRequester {
  const { api } = useAccount();
  const { assignCall } = useCallAssignment();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const checkMedia = useMediaCheck();
  const setLatestCall = useSetLatestCall();

  async function joinQueue({ topic, summary }: CallDraft): Promise<void> {
    const access = await checkMedia({ isVoiceOnly: false });
    if (access === null) {
      return;
    }
    const result = await api.sendRequest(requestCallEndpoint, {
      topic,
      summary,
      isVoiceOnly: !access.hasCamera,
    });
    if (result.status === 'refused' && result.code === 'entitlement_required') {
      void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    }
    const call = getDataOrThrow(result);
    await assignCall(call.id);
    await setLatestCall(call);
    playTapHaptic();
    if (navigation.isFocused()) {
      onQueued?.();
    }
  }

  const mutation = useMutation({ mutationFn: joinQueue });
  return {
    requestCall: (draft) => mutation.mutateAsync(draft).catch(() => undefined),
    isRequesting: mutation.isPending,
    errorMessage: mutation.error?.message,
  };
}
