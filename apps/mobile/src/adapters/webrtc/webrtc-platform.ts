import type { CallCredentials } from '@baby-tracker/domain';
import type { ComponentType } from 'react';

import type { FacingMode, VideoViewProps } from '../../services/call-client';

// These interfaces are the part of the W3C API that react-native-webrtc and browsers share.

interface RtcTrack {
  enabled: boolean;
  applyConstraints(constraints: { facingMode: FacingMode }): Promise<void>;
}

export interface RtcStream {
  getTracks(): RtcTrack[];
  getAudioTracks(): RtcTrack[];
  getVideoTracks(): RtcTrack[];
}

export interface RtcCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface RtcDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

interface RtcEventMap<Stream> {
  connectionstatechange: unknown;
  icecandidate: { candidate: RtcCandidate | null };
  track: { streams: readonly Stream[] };
}

export interface RtcPeerConnection<Stream> {
  readonly connectionState: RTCPeerConnectionState;
  readonly localDescription: { sdp: string } | null;
  addEventListener<Type extends keyof RtcEventMap<Stream>>(
    type: Type,
    listener: (event: RtcEventMap<Stream>[Type]) => void,
  ): void;
  addTrack(track: RtcTrack, stream: Stream): unknown;
  addTransceiver(kind: 'video', init: { direction: 'recvonly' }): unknown;
  /** Creates the offer or the answer, whichever the signaling state calls for. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: RtcDescription): Promise<void>;
  addIceCandidate(candidate: RtcCandidate): Promise<void>;
  close(): void;
}

export interface MediaConstraints {
  audio: boolean;
  video: false | { facingMode: FacingMode };
}

export interface WebRtcPlatform<Stream extends RtcStream> {
  getUserMedia: (constraints: MediaConstraints) => Promise<Stream>;
  releaseStream: (stream: Stream) => void;
  createPeerConnection: (
    configuration: CallCredentials['rtcConfiguration'],
  ) => RtcPeerConnection<Stream>;
  startAudioSession: () => void;
  stopAudioSession: () => void;
  StreamView: ComponentType<VideoViewProps & { stream: Stream }>;
}
