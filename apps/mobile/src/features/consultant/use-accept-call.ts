import { acceptCallEndpoint, type QueuedCall } from '@baby-tracker/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/feedback/overlays';
import { useAccount } from '../account/use-account';
import { invalidateServerQueries } from '../account/use-server-query';

const SETTINGS_CHOICE = { value: 'settings', label: 'Open Settings' };

const NO_MICROPHONE_DIALOG = {
  title: 'We can’t use your microphone',
  message: 'Allow the microphone in Settings to take calls. The parent stays in the queue.',
  choices: [SETTINGS_CHOICE],
  cancelLabel: 'Not now',
};

const NO_CAMERA_DIALOG = {
  title: 'We can’t use your camera',
  message: 'You will see and hear the parent, but they will only hear you.',
  choices: [{ value: 'accept', label: 'Accept without camera' }, SETTINGS_CHOICE],
  cancelLabel: 'Not now',
};

export interface CallAcceptance {
  /** The request that is being accepted. */
  pendingCallId: string | null;
  acceptCall: (call: QueuedCall) => void;
}

export function openCall(callId: string): void {
  router.navigate({ pathname: '/call', params: { id: callId } });
}

export function useAcceptCall(): CallAcceptance {
  const { callClient, openSystemSettings } = useServices();
  const { api } = useAccount();
  const { askChoice, showToast } = useOverlays();
  const queryClient = useQueryClient();

  async function confirmMediaAccess({ isVoiceOnly }: QueuedCall): Promise<boolean> {
    const { hasMicrophone, hasCamera } = await callClient.requestMediaAccess({ isVoiceOnly });
    if (hasMicrophone && (hasCamera || isVoiceOnly)) {
      return true;
    }
    const choice = await askChoice(hasMicrophone ? NO_CAMERA_DIALOG : NO_MICROPHONE_DIALOG);
    if (choice === 'settings') {
      await openSystemSettings();
    }
    return choice === 'accept';
  }

  async function acceptCall(call: QueuedCall): Promise<void> {
    // The permission prompts come first, so that they do not use up the join timeout.
    if (!(await confirmMediaAccess(call))) {
      return;
    }
    const result = await api.sendRequest(acceptCallEndpoint, { callId: call.id });
    invalidateServerQueries(queryClient, 'helpline_changed');
    if (result.status === 'ok') {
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
