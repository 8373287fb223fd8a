import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { mixColors, type Tone } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { useColors } from '../theme/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Highlights the card. */
  tone?: Tone;
  /** Makes the whole card one button, so it must then contain no other. */
  onPress?: () => unknown;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, onPress, accessibilityLabel, style }: CardProps): ReactNode {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: tone ? mixColors(colors[tone], colors.surface, 0.09) : colors.surface,
      borderColor: tone ? mixColors(colors[tone], colors.surface, 0.45) : colors.border,
    },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: 14, gap: spacing.md },
});
