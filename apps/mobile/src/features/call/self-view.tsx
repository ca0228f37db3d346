import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalMedia } from './use-local-media';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/icon';
import { useIsCompact } from '../../ui/theme/theme';
import { COLORS, RADIUS } from '../../ui/theme/tokens';

const CAMERA_LABELS = { user: 'Your front camera', environment: 'Your back camera' };

export function SelfView({ media }: { media: LocalMedia }): ReactNode {
  const { VideoView } = useServices().callClient;
  const { isCameraOn, facingMode } = media;
  return (
    <View
      accessible
      role="img"
      aria-label={isCameraOn ? CAMERA_LABELS[facingMode] : 'Your camera is off'}
      style={[styles.frame, { width: useIsCompact() ? 76 : 104 }]}
    >
      {isCameraOn ? (
        <VideoView source="local" isMirrored={facingMode === 'user'} />
      ) : (
        <Icon glyph={VideoOff} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.dark.surfaceMuted,
    boxShadow: `0 4px 16px ${COLORS.dark.shadow}`,
  },
});
