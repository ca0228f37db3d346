import type { CallSignal } from '@baby-tracker/domain';

import { PeerNegotiation } from './peer-negotiation';
import type { RtcStream, WebRtcPlatform } from './webrtc-platform';
import { CallRoom, type NegotiationStart } from '../../api/call-room';
import type { JoinOptions, MediaState } from '../../services/call-client';

interface WebRtcSessionOptions<Stream extends RtcStream> extends JoinOptions {
  platform: WebRtcPlatform<Stream>;
  /** The session releases it. */
  localStream: Stream;
  onRemoteStream: (stream: Stream | null) => void;
  onReplaced: () => void;
}

/** One participant's side of a call: its devices, its room and the current peer connection. */
export class WebRtcSession<Stream extends RtcStream> {
  private readonly room: CallRoom;
  private negotiation: PeerNegotiation<Stream> | null = null;

  constructor(private readonly options: WebRtcSessionOptions<Stream>) {
    const { platform, callId, signaling, onEvent, onReplaced } = options;
    platform.startAudioSession();
    this.room = new CallRoom({
      callId,
      signaling,
      onNegotiationStart: (start) => this.startNegotiation(start),
      onSignal: (signal) => this.handleSignal(signal),
      // The peer connection stays open, because audio can outlast the other side's socket.
      onUserOffline: () => onEvent({ type: 'user-offline' }),
      onReplaced,
    });
  }

  setMediaState({ isMicrophoneOn, isCameraOn }: MediaState): void {
    const { localStream } = this.options;
    for (const track of localStream.getAudioTracks()) {
      track.enabled = isMicrophoneOn;
    }
    for (const track of localStream.getVideoTracks()) {
      track.enabled = isCameraOn;
    }
    this.sendMediaState();
  }

  closeSession(): void {
    const { platform, localStream } = this.options;
    this.room.leaveRoom();
    this.negotiation?.closeConnection();
    platform.releaseStream(localStream);
    platform.stopAudioSession();
  }

  private sendMediaState(): void {
    const { localStream } = this.options;
    this.room.sendSignal({
      type: 'media_state',
      isMicrophoneOn: localStream.getAudioTracks().some((track) => track.enabled),
      isCameraOn: localStream.getVideoTracks().some((track) => track.enabled),
    });
  }

  private startNegotiation({ rtcConfiguration, isOfferer }: NegotiationStart): void {
    const { platform, localStream, onEvent, onRemoteStream } = this.options;
    if (this.negotiation !== null) {
      this.negotiation.closeConnection();
      onEvent({ type: 'user-offline' });
    }
    this.sendMediaState();
    this.negotiation = new PeerNegotiation({
      connection: platform.createPeerConnection(rtcConfiguration),
      localStream,
      isOfferer,
      sendSignal: (signal) => this.room.sendSignal(signal),
      onConnected: (remoteStream) => {
        onRemoteStream(remoteStream);
        onEvent({ type: 'user-joined' });
      },
      onDisconnected: () => onEvent({ type: 'user-offline' }),
      onFailed: () => {
        this.negotiation = null;
        void this.room.joinRoom();
        onEvent({ type: 'user-offline' });
      },
    });
  }

  private handleSignal(signal: CallSignal): void {
    if (signal.type === 'media_state') {
      const { isMicrophoneOn, isCameraOn } = signal;
      this.options.onEvent({
        type: 'user-media-changed',
        mediaState: { isMicrophoneOn, isCameraOn },
      });
    } else if (signal.type === 'candidate') {
      this.negotiation?.receiveCandidate(signal);
    } else {
      this.negotiation?.receiveDescription(signal);
    }
  }
}
