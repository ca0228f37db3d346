import { SECOND_MS, type CallSignal } from '@baby-tracker/domain';

import type { RtcCandidate, RtcDescription, RtcPeerConnection, RtcStream } from './webrtc-platform';

/** Leaves time for a second negotiation within the server's join timeout. */
export const CONNECTION_TIMEOUT_MS = 12 * SECOND_MS;

interface PeerNegotiationOptions<Stream> {
  connection: RtcPeerConnection<Stream>;
  localStream: Stream;
  isOfferer: boolean;
  sendSignal: (signal: CallSignal) => void;
  onConnected: (remoteStream: Stream | null) => void;
  /** The connection may still recover, and then calls `onConnected` again. */
  onDisconnected: () => void;
  /** The connection is closed, and only a new negotiation can replace it. */
  onFailed: () => void;
}

/** One offer and answer on one peer connection. No callback runs after `closeConnection`. */
export class PeerNegotiation<Stream extends RtcStream> {
  /** `addIceCandidate` rejects before the remote description is set. Null from then on. */
  private queuedCandidates: RtcCandidate[] | null = [];
  private remoteStream: Stream | null = null;
  private isClosed = false;
  private connectionTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: PeerNegotiationOptions<Stream>) {
    const { connection, localStream, isOfferer } = options;
    connection.addEventListener('connectionstatechange', () => this.handleStateChange());
    connection.addEventListener('icecandidate', (event) => {
      if (event.candidate !== null) {
        const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
        this.sendSignal({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
      }
    });
    connection.addEventListener('track', ({ streams }) => {
      this.remoteStream = streams[0] ?? this.remoteStream;
    });
    localStream.getTracks().forEach((track) => connection.addTrack(track, localStream));
    this.startConnectionTimer();
    if (isOfferer) {
      this.sendOffer().catch(() => this.reportFailure());
    }
  }

  receiveDescription(description: RtcDescription): void {
    this.applyRemoteDescription(description).catch(() => this.reportFailure());
  }

  receiveCandidate(candidate: RtcCandidate): void {
    if (this.queuedCandidates === null) {
      // One unusable candidate does not prevent the others from connecting.
      this.options.connection.addIceCandidate(candidate).catch(() => undefined);
    } else {
      this.queuedCandidates.push(candidate);
    }
  }

  closeConnection(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      clearTimeout(this.connectionTimer);
      this.options.connection.close();
    }
  }

  private sendSignal(signal: CallSignal): void {
    if (!this.isClosed) {
      this.options.sendSignal(signal);
    }
  }

  private async sendOffer(): Promise<void> {
    const { connection, localStream } = this.options;
    // An answer cannot add a video section that the offer lacks.
    if (localStream.getVideoTracks().length === 0) {
      connection.addTransceiver('video', { direction: 'recvonly' });
    }
    await this.sendLocalDescription('offer');
  }

  private async sendLocalDescription(type: RtcDescription['type']): Promise<void> {
    const { connection } = this.options;
    await connection.setLocalDescription();
    if (connection.localDescription === null) {
      throw new Error(`localDescription is null after setLocalDescription for an ${type}`);
    }
    this.sendSignal({ type, sdp: connection.localDescription.sdp });
  }

  private async applyRemoteDescription(description: RtcDescription): Promise<void> {
    await this.options.connection.setRemoteDescription(description);
    const candidates = this.queuedCandidates ?? [];
    this.queuedCandidates = null;
    candidates.forEach((candidate) => this.receiveCandidate(candidate));
    if (description.type === 'offer') {
      await this.sendLocalDescription('answer');
    }
  }

  private startConnectionTimer(): void {
    clearTimeout(this.connectionTimer);
    this.connectionTimer = setTimeout(() => this.reportFailure(), CONNECTION_TIMEOUT_MS);
  }

  private handleStateChange(): void {
    const { connection, onConnected, onDisconnected } = this.options;
    if (this.isClosed) {
      return;
    }
    if (connection.connectionState === 'connected') {
      clearTimeout(this.connectionTimer);
      onConnected(this.remoteStream);
    } else if (connection.connectionState === 'disconnected') {
      this.startConnectionTimer();
      onDisconnected();
    } else if (connection.connectionState === 'failed') {
      this.reportFailure();
    }
  }

  private reportFailure(): void {
    if (!this.isClosed) {
      this.closeConnection();
      this.options.onFailed();
    }
  }
}
