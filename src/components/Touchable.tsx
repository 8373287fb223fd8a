import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** May be asynchronous, but must not reject. */
  onPress?: () => unknown;
}

/** The base of everything that can be tapped: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ style, isDisabled, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
