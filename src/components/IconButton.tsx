import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes } from '../theme/layout';
import { useColors } from '../theme/useTheme';

import { getButtonColors, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isDisabled' | 'isLoading'
> {
  icon: IconName;
}

/** A round button. `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled,
  isLoading,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { backgroundColor, contentColor } = getButtonColors(colors, variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        <Icon name={icon} size={22} color={variant === 'plain' ? 'textSecondary' : contentColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
