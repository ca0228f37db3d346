import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.72, transform: [{ scale: 0.98 }] };

/** The base of every control: a role, a required label, a pressed state and one action at a time. */
export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const isHandlingPress = useRef(false);

  function handlePress(): void {
    if (isHandlingPress.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isHandlingPress.current = true;
      void result.finally(() => {
        isHandlingPress.current = false;
      });
    }
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
