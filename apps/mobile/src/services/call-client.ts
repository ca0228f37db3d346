import type { CallCredentials, ClientMessage, ServerMessage } from '@baby-tracker/domain';
import type { ComponentType } from 'react';

/** A device that is denied, missing or busy is false. */
export interface MediaAccess {
  hasMicrophone: boolean;
  hasCamera: boolean;
}

export interface MediaState {
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
}

export type FacingMode = 'user' | 'environment';

export type CallClientEvent =
  /** Media flows to and from the other participant, for the first time or again. */
  | { type: 'user-joined' }
  /** The other participant is unreachable. The client keeps trying until `leave`. */
  | { type: 'user-offline' }
  | { type: 'user-media-changed'; mediaState: MediaState }
  /** The account joined on another phone. The client has left. */
  | { type: 'replaced' };

export interface CallSignaling {
  /** Resolves to null if the request fails. */
  fetchCredentials: () => Promise<CallCredentials | null>;
  sendMessage: (message: ClientMessage) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (message: ServerMessage) => void) => () => void;
}

export interface JoinOptions {
  callId: string;
  isVoiceOnly: boolean;
  signaling: CallSignaling;
  onEvent: (event: CallClientEvent) => void;
}

export interface VideoViewProps {
  source: 'local' | 'remote';
  isMirrored?: boolean;
}

/** Holds one call at a time. No method rejects. */
export interface CallClient {
  /** Prompts for permission if necessary, and releases the devices before it resolves. */
  requestMediaAccess: (options?: { isVoiceOnly: boolean }) => Promise<MediaAccess>;
  /** Resolves once the devices are open. Without a microphone it does not enter the room. */
  join: (options: JoinOptions) => Promise<MediaAccess>;
  /** Releases the devices, also while `join` is pending. The call stays active on the server. */
  leave: () => void;
  setMediaState: (mediaState: MediaState) => void;
  /** Resolves to whether the camera switched. */
  switchCamera: (facingMode: FacingMode) => Promise<boolean>;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
