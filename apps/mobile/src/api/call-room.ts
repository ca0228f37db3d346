import {
  SECOND_MS,
  type CallCredentials,
  type CallSignal,
  type ServerMessage,
} from '@baby-tracker/domain';

import { getBackoffMs } from './backoff';
import type { CallSignaling } from '../services/call-client';

/** Several attempts must fit into the join timeout. */
const MAX_BACKOFF_MS = 4 * SECOND_MS;

export interface NegotiationStart extends Pick<CallCredentials, 'rtcConfiguration'> {
  isOfferer: boolean;
}

interface CallRoomOptions {
  callId: string;
  signaling: CallSignaling;
  onNegotiationStart: (start: NegotiationStart) => void;
  /** Receives only the signals of the latest negotiation. */
  onSignal: (signal: CallSignal) => void;
  onUserOffline: () => void;
  onReplaced: () => void;
}

/** Keeps the socket in a call's room, from construction until `leaveRoom`. */
export class CallRoom {
  private readonly unsubscribe: () => void;
  private pendingRequest: Promise<CallCredentials | null> | null = null;
  private credentials: CallCredentials | null = null;
  private negotiationId: string | null = null;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: CallRoomOptions) {
    this.unsubscribe = options.signaling.subscribe((message) => this.handleMessage(message));
    void this.joinRoom();
  }

  /** Joining again makes the server start a new negotiation on both sides. */
  async joinRoom(): Promise<void> {
    const { callId, signaling } = this.options;
    clearTimeout(this.retryTimer);
    const request = signaling.fetchCredentials();
    this.pendingRequest = request;
    const credentials = await request;
    if (this.pendingRequest !== request) {
      return;
    }
    if (credentials === null) {
      this.scheduleRetry();
      return;
    }
    this.credentials = credentials;
    signaling.sendMessage({ type: 'join_call', callId, token: credentials.token });
  }

  leaveRoom(): void {
    const { callId, signaling } = this.options;
    clearTimeout(this.retryTimer);
    this.pendingRequest = null;
    this.unsubscribe();
    signaling.sendMessage({ type: 'leave_call', callId });
  }

  /** Drops `signal` if no negotiation has started. */
  sendSignal(signal: CallSignal): void {
    const { callId, signaling } = this.options;
    if (this.negotiationId !== null) {
      signaling.sendMessage({ type: 'signal', callId, negotiationId: this.negotiationId, signal });
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.failureCount += 1;
    const backoffMs = getBackoffMs(this.failureCount, MAX_BACKOFF_MS);
    this.retryTimer = setTimeout(() => void this.joinRoom(), backoffMs);
  }

  private handleMessage(message: ServerMessage): void {
    const { callId, onNegotiationStart, onSignal, onUserOffline, onReplaced } = this.options;
    if ('callId' in message && message.callId !== callId) {
      return;
    }
    switch (message.type) {
      case 'authenticated':
        void this.joinRoom();
        break;
      case 'call_joined':
        clearTimeout(this.retryTimer);
        this.failureCount = 0;
        break;
      case 'call_refused':
        if (message.reason === 'replaced') {
          onReplaced();
        } else {
          this.scheduleRetry();
        }
        break;
      case 'user_joined':
        if (this.credentials !== null) {
          const { rtcConfiguration } = this.credentials;
          this.negotiationId = message.negotiationId;
          onNegotiationStart({ rtcConfiguration, isOfferer: message.isOfferer });
        }
        break;
      case 'user_offline':
        onUserOffline();
        break;
      case 'signal':
        if (message.negotiationId === this.negotiationId) {
          onSignal(message.signal);
        }
        break;
      default:
        break;
    }
  }
}
