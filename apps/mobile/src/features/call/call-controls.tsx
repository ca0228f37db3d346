import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalMedia } from './use-local-media';
import { Touchable, type PressHandler } from '../../ui/controls/touchable';
import { Icon, type Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { COLORS, MAX_BAR_FONT_SCALE, RADIUS, TOUCH_TARGET } from '../../ui/theme/tokens';

interface ControlProps {
  label: string;
  caption?: string;
  icon: Glyph;
  /** "highlighted" marks a device that is off. */
  variant?: 'regular' | 'highlighted' | 'hangUp';
  isDisabled?: boolean;
  onPress: PressHandler;
}

function Control({
  label,
  caption = label,
  icon,
  variant = 'regular',
  isDisabled = false,
  onPress,
}: ControlProps): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.control, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon
          glyph={icon}
          size={24}
          color={variant === 'highlighted' ? 'onPrimary' : 'text'}
          isFilled={variant === 'hangUp'}
        />
      </View>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </Text>
    </Touchable>
  );
}

export function CallControls({
  media,
  onHangUp,
}: {
  media: LocalMedia;
  onHangUp: () => void;
}): ReactNode {
  const { isMicrophoneOn, isCameraOn } = media;
  return (
    <Row gap={0} align="flex-start" justify="space-evenly" style={styles.bar}>
      <Control
        label={isMicrophoneOn ? 'Mute' : 'Unmute'}
        icon={isMicrophoneOn ? Mic : MicOff}
        variant={isMicrophoneOn ? 'regular' : 'highlighted'}
        onPress={media.toggleMicrophone}
      />
      {media.hasCamera && (
        <>
          <Control
            label={isCameraOn ? 'Turn camera off' : 'Turn camera on'}
            caption="Camera"
            icon={isCameraOn ? Video : VideoOff}
            variant={isCameraOn ? 'regular' : 'highlighted'}
            onPress={media.toggleCamera}
          />
          <Control
            label="Switch camera"
            caption="Switch"
            icon={SwitchCamera}
            isDisabled={!isCameraOn}
            onPress={media.switchCamera}
          />
        </>
      )}
      <Control label="Hang up" icon={Phone} variant="hangUp" onPress={onHangUp} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: 16,
    paddingBottom: 12,
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.dark.surface,
  },
  control: { width: 68, alignItems: 'center', gap: 6 },
  disabled: { opacity: 0.45 },
  circle: {
    width: TOUCH_TARGET.primary,
    height: TOUCH_TARGET.primary,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  regular: { backgroundColor: COLORS.dark.border },
  highlighted: { backgroundColor: COLORS.dark.text },
  hangUp: { backgroundColor: COLORS.light.danger, transform: [{ rotate: '135deg' }] },
});
