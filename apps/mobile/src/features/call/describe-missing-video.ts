import type { Call } from '@baby-tracker/domain';

interface VideoConditions extends Pick<Call, 'connectedAt' | 'isVoiceOnly'> {
  isOnline: boolean;
  isConnected: boolean;
  isPeerCameraOn: boolean;
}

/** Returns the text that replaces the other participant's video, or null if the video shows. */
export function describeMissingVideo({
  connectedAt,
  isVoiceOnly,
  isOnline,
  isConnected,
  isPeerCameraOn,
}: VideoConditions): { title: string; message?: string } | null {
  if (!isOnline) {
    return {
      title: 'Reconnecting…',
      message: 'You’re offline. The call resumes when you’re back.',
    };
  }
  if (!isConnected) {
    return connectedAt === null
      ? { title: 'Connecting…', message: 'Calls are private and never recorded.' }
      : { title: 'Reconnecting…', message: 'Stay here. The call resumes by itself.' };
  }
  if (isVoiceOnly) {
    return { title: 'Voice call', message: 'Both cameras stay off.' };
  }
  return isPeerCameraOn ? null : { title: 'Their camera is off' };
}
