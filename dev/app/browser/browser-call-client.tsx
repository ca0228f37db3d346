import { createWebRtcCallClient } from '@baby-tracker/mobile/src/adapters/webrtc/webrtc-call-client';
import type { CallClient, VideoViewProps } from '@baby-tracker/mobile/src/services/call-client';
import { useEffect, useRef, type ReactNode } from 'react';

import { exposeDevControl } from '../dev-stores';

function StreamView({
  stream,
  source,
  isMirrored = false,
}: VideoViewProps & { stream: MediaStream }): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current !== null) {
      videoRef.current.srcObject = stream;
    }
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      data-source={source}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export function createBrowserCallClient(): CallClient {
  // A phone plays remote audio by itself, but a browser needs an element for it.
  const audioElement = Object.assign(new Audio(), { autoplay: true });
  // End-to-end tests read the tracks' states and the connections' statistics from this.
  const history = exposeDevControl('webRtcHistory', {
    streams: [] as MediaStream[],
    connections: [] as RTCPeerConnection[],
  });

  return createWebRtcCallClient<MediaStream>({
    async getUserMedia(constraints) {
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      history.streams.push(stream);
      return stream;
    },
    releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      connection.addEventListener('track', ({ track }) => {
        if (track.kind === 'audio') {
          audioElement.srcObject = new MediaStream([track]);
        }
      });
      history.connections.push(connection);
      return connection;
    },
    startAudioSession: () => document.body.append(audioElement),
    stopAudioSession: () => audioElement.remove(),
    StreamView,
  });
}
