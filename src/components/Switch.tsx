import type { ReactNode } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';

import { mixColors } from '../theme/colors';
import { useColors } from '../theme/useTheme';

interface SwitchProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactNode {
  const colors = useColors();
  const offColor = mixColors(colors.textSecondary, colors.surface, 0.45);
  return (
    <NativeSwitch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={(nextValue) => void onChange(nextValue)}
      disabled={isDisabled}
      trackColor={{ false: offColor, true: colors.success }}
      ios_backgroundColor={offColor}
      thumbColor="#FFFFFF"
      hitSlop={10}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS the default is `flex-start`, which puts the switch at the top of its row.
  switch: { alignSelf: 'auto' },
});
