import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import * as v from 'valibot';

import type { LocalValue } from '../../database/local-value';
import type { FacingMode, MediaAccess, MediaState } from '../../services/call-client';
import { useServices } from '../../services/services';
import { subscribeToAppState } from '../../services/use-clock';
import { useOverlays } from '../../ui/feedback/overlays';
import { playTapHaptic } from '../../ui/haptics';
import { useLocalValue } from '../account/use-local-value';

/** Stored so that a camera that was turned off stays off when a restarted app rejoins. */
const LAST_CALL_MEDIA: LocalValue<(MediaState & { callId: string }) | null> = {
  key: 'lastCallMedia',
  schema: v.object({ callId: v.string(), isMicrophoneOn: v.boolean(), isCameraOn: v.boolean() }),
  defaultValue: null,
};

export interface LocalMedia extends MediaState {
  hasCamera: boolean;
  facingMode: FacingMode;
  toggleMicrophone: () => void;
  toggleCamera: () => void;
  switchCamera: () => Promise<void>;
}

/** `access` is null until the devices are open. */
export function useLocalMedia(callId: string, access: MediaAccess | null): LocalMedia {
  const { callClient } = useServices();
  const { showToast } = useOverlays();
  const [storedMedia, storeMedia] = useLocalValue(LAST_CALL_MEDIA);
  // Muting must not wait for the disk, or fail with it.
  const [selectedMedia, setSelectedMedia] = useState<MediaState>(
    storedMedia?.callId === callId ? storedMedia : { isMicrophoneOn: true, isCameraOn: true },
  );
  const [facingMode, setFacingMode] = useState<FacingMode>('user');
  // The system stops the camera in the background, which would show as a frozen frame.
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const hasCamera = access?.hasCamera ?? false;
  const isCameraOn = hasCamera && selectedMedia.isCameraOn && !isInBackground;
  const { isMicrophoneOn } = selectedMedia;

  useEffect(() => {
    if (access !== null) {
      callClient.setMediaState({ isMicrophoneOn, isCameraOn });
    }
  }, [access, callClient, isCameraOn, isMicrophoneOn]);

  function toggleDevice(name: keyof MediaState): void {
    const newMedia = { ...selectedMedia, [name]: !selectedMedia[name] };
    playTapHaptic();
    setSelectedMedia(newMedia);
    void storeMedia({ ...newMedia, callId });
  }

  async function switchCamera(): Promise<void> {
    const newFacingMode = facingMode === 'user' ? 'environment' : 'user';
    playTapHaptic();
    if (await callClient.switchCamera(newFacingMode)) {
      setFacingMode(newFacingMode);
    } else {
      showToast({ message: 'We couldn’t switch to your other camera.', isError: true });
    }
  }

  return {
    isMicrophoneOn,
    isCameraOn,
    hasCamera,
    facingMode,
    toggleMicrophone: () => toggleDevice('isMicrophoneOn'),
    toggleCamera: () => toggleDevice('isCameraOn'),
    switchCamera,
  };
}
