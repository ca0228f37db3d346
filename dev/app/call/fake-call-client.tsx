import { CallRoom } from '@baby-tracker/mobile/src/api/call-room';
import type {
  CallClient,
  JoinOptions,
  MediaAccess,
  MediaState,
  VideoViewProps,
} from '@baby-tracker/mobile/src/services/call-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SILHOUETTE_COLORS = {
  local: { background: '#B9C7DC', figure: '#6F84A6' },
  remote: { background: '#E9D5C3', figure: '#B98A6E' },
};

function FakeVideoView({ source }: VideoViewProps): ReactNode {
  const { background, figure } = SILHOUETTE_COLORS[source];
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: background }]}>
      <View style={[styles.head, { backgroundColor: figure }]} />
      <View style={[styles.shoulders, { backgroundColor: figure }]} />
    </View>
  );
}

/** Joins the real room and emits the real events, but opens no device and sends no media. */
export function createFakeCallClient(): CallClient {
  let room: CallRoom | null = null;
  let mediaState: MediaState = { isMicrophoneOn: true, isCameraOn: true };

  function requestMediaAccess({ isVoiceOnly = false } = {}): Promise<MediaAccess> {
    return Promise.resolve({ hasMicrophone: true, hasCamera: !isVoiceOnly });
  }

  function setMediaState(newMediaState: MediaState): void {
    mediaState = newMediaState;
    room?.sendSignal({ type: 'media_state', ...mediaState });
  }

  function leaveCall(): void {
    room?.leaveRoom();
    room = null;
  }

  function joinCall({
    callId,
    isVoiceOnly,
    signaling,
    onEvent,
  }: JoinOptions): Promise<MediaAccess> {
    leaveCall();
    mediaState = { isMicrophoneOn: true, isCameraOn: !isVoiceOnly };
    room = new CallRoom({
      callId,
      signaling,
      onNegotiationStart: () => {
        setMediaState(mediaState);
        onEvent({ type: 'user-joined' });
      },
      onSignal: (signal) => {
        if (signal.type === 'media_state') {
          onEvent({ type: 'user-media-changed', mediaState: signal });
        }
      },
      onUserOffline: () => onEvent({ type: 'user-offline' }),
      onReplaced: () => {
        leaveCall();
        onEvent({ type: 'replaced' });
      },
    });
    return requestMediaAccess({ isVoiceOnly });
  }

  return {
    requestMediaAccess,
    join: joinCall,
    leave: leaveCall,
    setMediaState,
    switchCamera: () => Promise.resolve(true),
    VideoView: FakeVideoView,
  };
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end' },
  head: { width: '50%', aspectRatio: 1, marginBottom: '6%', borderRadius: 999 },
  shoulders: { width: '90%', height: '42%', borderTopLeftRadius: 999, borderTopRightRadius: 999 },
});
