import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { RtcStream, WebRtcPlatform } from './webrtc-platform';
import { WebRtcSession } from './webrtc-session';
import type {
  CallClient,
  FacingMode,
  JoinOptions,
  MediaAccess,
  VideoViewProps,
} from '../../services/call-client';

function getMediaAccess(stream: RtcStream | null): MediaAccess {
  return {
    hasMicrophone: stream !== null && stream.getAudioTracks().length > 0,
    hasCamera: stream !== null && stream.getVideoTracks().length > 0,
  };
}

export function createWebRtcCallClient<Stream extends RtcStream>(
  platform: WebRtcPlatform<Stream>,
): CallClient {
  const streams = createStore<Record<VideoViewProps['source'], Stream | null>>(() => ({
    local: null,
    remote: null,
  }));
  let pendingStream: Promise<Stream | null> | null = null;
  let session: WebRtcSession<Stream> | null = null;

  function openMicrophone(): Promise<Stream | null> {
    return platform.getUserMedia({ audio: true, video: false }).catch(() => null);
  }

  /** Depending on the platform, an unavailable camera fails the request or only omits its track. */
  function openDevices(isVoiceOnly: boolean): Promise<Stream | null> {
    return isVoiceOnly
      ? openMicrophone()
      : platform.getUserMedia({ audio: true, video: { facingMode: 'user' } }).catch(openMicrophone);
  }

  async function requestMediaAccess({ isVoiceOnly = false } = {}): Promise<MediaAccess> {
    const stream = await openDevices(isVoiceOnly);
    const access = getMediaAccess(stream);
    if (stream !== null) {
      platform.releaseStream(stream);
    }
    return access;
  }

  function startSession(options: JoinOptions, localStream: Stream): void {
    streams.setState({ local: localStream });
    session = new WebRtcSession({
      ...options,
      platform,
      localStream,
      onRemoteStream: (remote) => streams.setState({ remote }),
      onReplaced: () => {
        leaveCall();
        options.onEvent({ type: 'replaced' });
      },
    });
  }

  async function joinCall(options: JoinOptions): Promise<MediaAccess> {
    leaveCall();
    const request = openDevices(options.isVoiceOnly);
    pendingStream = request;
    const stream = await request;
    const access = getMediaAccess(stream);
    if (stream === null) {
      return access;
    }
    if (pendingStream === request && access.hasMicrophone) {
      startSession(options, stream);
    } else {
      platform.releaseStream(stream);
    }
    return access;
  }

  function leaveCall(): void {
    pendingStream = null;
    streams.setState({ local: null, remote: null });
    session?.closeSession();
    session = null;
  }

  async function switchCamera(facingMode: FacingMode): Promise<boolean> {
    const track = streams.getState().local?.getVideoTracks()[0];
    try {
      await track?.applyConstraints({ facingMode });
      return track !== undefined;
    } catch {
      return false;
    }
  }

  function VideoView(props: VideoViewProps): ReactNode {
    const stream = useStore(streams, (state) => state[props.source]);
    return stream !== null && <platform.StreamView {...props} stream={stream} />;
  }

  return {
    requestMediaAccess,
    join: joinCall,
    leave: leaveCall,
    setMediaState: (mediaState) => session?.setMediaState(mediaState),
    switchCamera,
    VideoView,
  };
}
