import type { Call } from '@baby-tracker/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import UserRound from 'lucide-react-native/icons/user-round';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallControls } from './call-controls';
import { CallFrame } from './call-frame';
import { CallHeading } from './call-heading';
import { describeMissingVideo } from './describe-missing-video';
import { SelfView } from './self-view';
import type { CallConnection } from './use-call-connection';
import { useLocalMedia } from './use-local-media';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-is-online';
import { Halo } from '../../ui/art/halo';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Notice } from '../../ui/feedback/notice';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { IconBadge } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stacks';
import { useIsCompact } from '../../ui/theme/theme';
import { useAccount } from '../account/use-account';

/** By the viewer's role. A consultant is never told the parent's name. */
const UNNAMED_PEER_LABELS = { parent: 'Your consultant', consultant: 'Parent' };

function PeerAvatar({ name }: { name: string | null }): ReactNode {
  const size = useIsCompact() ? 68 : 124;
  return (
    <Halo tone="feed" size={size * 1.9}>
      {name === null ? (
        <IconBadge glyph={UserRound} tone="feed" size={size} />
      ) : (
        <Avatar name={name} tone="feed" size={size} />
      )}
    </Halo>
  );
}

interface CallViewProps {
  call: Call;
  connection: CallConnection;
  onHangUp: () => void;
}

export function CallView({ call, connection, onHangUp }: CallViewProps): ReactNode {
  const { access, isConnected, remoteMedia, clockOffsetMs } = connection;
  const { callClient, openSystemSettings } = useServices();
  const { role } = useAccount().profile;
  const media = useLocalMedia(call.id, access);
  const knownPeerName = role === 'parent' ? call.consultantName : null;
  const peerName = knownPeerName ?? UNNAMED_PEER_LABELS[role];
  const missingVideoText = describeMissingVideo({
    ...call,
    isOnline: useIsOnline(),
    isConnected,
    isPeerCameraOn: remoteMedia.isCameraOn,
  });
  useAnnouncement(missingVideoText?.title ?? 'Connected');

  return (
    <CallFrame
      video={
        missingVideoText === null && (
          <View
            accessible
            role="img"
            aria-label={`Video: ${peerName}`}
            style={StyleSheet.absoluteFill}
          >
            <callClient.VideoView source="remote" />
          </View>
        )
      }
      footer={
        <>
          {!call.isVoiceOnly && access?.hasCamera === false && (
            <Notice
              icon={VideoOff}
              message="We can’t use your camera."
              action={{ label: 'Settings', onPress: openSystemSettings }}
            />
          )}
          <CallControls media={media} onHangUp={onHangUp} />
        </>
      }
    >
      <Row gap={12} align="flex-start">
        <Column flex={1} gap={8} align="flex-start">
          <CallHeading
            call={call}
            peerName={peerName}
            isPeerMuted={isConnected && !remoteMedia.isMicrophoneOn}
            clockOffsetMs={clockOffsetMs}
          />
          {role === 'consultant' && call.summary !== null && (
            <Button
              label="Summary"
              icon={FileText}
              variant="surface"
              size="minimum"
              onPress={() =>
                router.navigate({ pathname: '/sheets/call-summary', params: { id: call.id } })
              }
            />
          )}
        </Column>
        {media.hasCamera && <SelfView media={media} />}
      </Row>
      {missingVideoText !== null && (
        <EmptyState illustration={<PeerAvatar name={knownPeerName} />} {...missingVideoText} />
      )}
    </CallFrame>
  );
}
