import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';

import { createWebRtcCallClient } from './webrtc/webrtc-call-client';
import type { CallClient, VideoViewProps } from '../services/call-client';

function StreamView({
  stream,
  source,
  isMirrored = false,
}: VideoViewProps & { stream: MediaStream }): ReactNode {
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      // Android stacks video surfaces by this value, whatever the order of the views.
      zOrder={source === 'local' ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceCallClient(): CallClient {
  return createWebRtcCallClient<MediaStream>({
    getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
    // `track.stop()` only disables a track in this library; `release()` frees the device.
    releaseStream: (stream) => stream.release(),
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    // "video" selects the speaker unless a headset is connected, so a voice call is hands-free too.
    startAudioSession: () => InCallManager.start({ media: 'video' }),
    stopAudioSession: () => InCallManager.stop(),
    StreamView,
  });
}
