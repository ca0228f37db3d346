import type {
  CallClient,
  MediaAccess,
  VideoViewProps,
} from '@baby-tracker/mobile/src/services/call-client';
import { createElement, type ReactNode } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { createFakeCallClient } from './fake-call-client';

export const DEFAULT_CALL_CONDITIONS = {
  isMicrophoneDenied: false,
  isCameraDenied: false,
  /** Takes effect at the next join. */
  usesFakeClient: false,
};

/** Follows `conditions`. Without `platformClient` it always uses the fake. */
export function createDevCallClient(
  conditions: StoreApi<typeof DEFAULT_CALL_CONDITIONS>,
  platformClient?: CallClient,
): CallClient {
  const fakeClient = createFakeCallClient();
  let joinedClient = selectClient();

  function selectClient(): CallClient {
    return conditions.getState().usesFakeClient ? fakeClient : (platformClient ?? fakeClient);
  }

  function openPermittedDevices(
    isVoiceOnly: boolean,
    openDevices: (options: { isVoiceOnly: boolean }) => Promise<MediaAccess>,
  ): Promise<MediaAccess> {
    const { isMicrophoneDenied, isCameraDenied } = conditions.getState();
    const hasCamera = !isVoiceOnly && !isCameraDenied;
    return isMicrophoneDenied
      ? Promise.resolve({ hasMicrophone: false, hasCamera })
      : openDevices({ isVoiceOnly: !hasCamera });
  }

  function VideoView(props: VideoViewProps): ReactNode {
    return createElement(joinedClient.VideoView, props);
  }

  return {
    requestMediaAccess: (options) =>
      openPermittedDevices(options?.isVoiceOnly ?? false, selectClient().requestMediaAccess),
    join(options) {
      joinedClient.leave();
      joinedClient = selectClient();
      return openPermittedDevices(options.isVoiceOnly, ({ isVoiceOnly }) =>
        joinedClient.join({ ...options, isVoiceOnly }),
      );
    },
    leave: () => joinedClient.leave(),
    setMediaState: (mediaState) => joinedClient.setMediaState(mediaState),
    switchCamera: (facingMode) => joinedClient.switchCamera(facingMode),
    VideoView,
  };
}
