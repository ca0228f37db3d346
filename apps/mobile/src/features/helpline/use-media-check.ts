import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/feedback/overlays';

type CallMode = 'video' | 'voice';

const SETTINGS_CHOICE = { value: 'settings', label: 'Open settings' };

const NO_MICROPHONE_DIALOG = {
  title: 'Turn on your microphone',
  message:
    'Your consultant needs to hear you. Allow the microphone in your phone’s settings, then start the call again.',
  choices: [SETTINGS_CHOICE],
  cancelLabel: 'Not now',
};

const NO_CAMERA_DIALOG = {
  title: 'We can’t use your camera',
  message:
    'Video lets your consultant see the latch. Allow the camera in your phone’s settings, or just talk.',
  choices: [{ value: 'voice', label: 'Start voice-only call' }, SETTINGS_CHOICE],
  cancelLabel: 'Not now',
};

/** Returns a function that resolves to the kind of call the parent can make, or to null for none. */
export function useMediaCheck(): (options?: { isVoiceOnly: boolean }) => Promise<CallMode | null> {
  const { callClient, openSystemSettings } = useServices();
  const { askChoice } = useOverlays();
  return async (options = { isVoiceOnly: false }) => {
    const { hasMicrophone, hasCamera } = await callClient.requestMediaAccess(options);
    if (hasMicrophone && (hasCamera || options.isVoiceOnly)) {
      return hasCamera ? 'video' : 'voice';
    }
    const choice = await askChoice(hasMicrophone ? NO_CAMERA_DIALOG : NO_MICROPHONE_DIALOG);
    if (choice === 'settings') {
      await openSystemSettings();
    }
    return choice === 'voice' ? 'voice' : null;
  };
}
