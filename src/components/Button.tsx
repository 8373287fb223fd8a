import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, type ColorName, type Colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { useColors } from '../theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  /** 44 points high, for use inside a row or card. */
  isCompact?: boolean;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for a screen reader, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
): { backgroundColor: string; contentColor: ColorName } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.accent, contentColor: 'onAccent' };
    case 'secondary':
      return {
        backgroundColor: applyOpacity(colors.textPrimary, 0.1),
        contentColor: 'textPrimary',
      };
    case 'danger':
      return { backgroundColor: applyOpacity(colors.danger, 0.12), contentColor: 'danger' };
    case 'plain':
      return { backgroundColor: 'transparent', contentColor: 'accent' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { backgroundColor, contentColor } = getButtonColors(colors, variant);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {/* The label keeps its width under the spinner, so that the layout does not jump. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <Text
          variant={isCompact ? 'bodyStrong' : 'headline'}
          color={contentColor}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[contentColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    justifyContent: 'center',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radii.icon },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
