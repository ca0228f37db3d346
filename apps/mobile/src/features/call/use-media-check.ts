import type { MediaAccess } from '../../services/call-client';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/feedback/overlays';
import { useAccount } from '../account/use-account';

const SETTINGS_CHOICE = { value: 'settings', label: 'Open settings' };

const NO_MICROPHONE_DIALOGS = {
  parent: {
    message:
      'Your consultant needs to hear you. Allow the microphone in your phone’s settings, then start the call again.',
    choices: [SETTINGS_CHOICE],
  },
  consultant: {
    message:
      'Allow the microphone in your phone’s settings to take calls. The parent stays in the queue.',
    choices: [SETTINGS_CHOICE],
  },
};

const NO_CAMERA_DIALOGS = {
  parent: {
    message:
      'Video lets your consultant see the latch. Allow the camera in your phone’s settings, or just talk.',
    choices: [{ value: 'continue', label: 'Start voice-only call' }, SETTINGS_CHOICE],
  },
  consultant: {
    message: 'You will see and hear the parent, but they will only hear you.',
    choices: [{ value: 'continue', label: 'Accept without camera' }, SETTINGS_CHOICE],
  },
};

/** Returns a function that resolves to the usable devices, or to null if the call cannot go ahead. */
export function useMediaCheck(): (call: { isVoiceOnly: boolean }) => Promise<MediaAccess | null> {
  const { callClient, openSystemSettings } = useServices();
  const { role } = useAccount().profile;
  const { askChoice } = useOverlays();
  return async ({ isVoiceOnly }) => {
    const access = await callClient.requestMediaAccess({ isVoiceOnly });
    if (access.hasMicrophone && (access.hasCamera || isVoiceOnly)) {
      return access;
    }
    const dialog = access.hasMicrophone
      ? { title: 'We can’t use your camera', ...NO_CAMERA_DIALOGS[role] }
      : { title: 'Turn on your microphone', ...NO_MICROPHONE_DIALOGS[role] };
    const choice = await askChoice({ ...dialog, cancelLabel: 'Not now' });
    if (choice === 'settings') {
      await openSystemSettings();
    }
    return choice === 'continue' ? access : null;
  };
}
