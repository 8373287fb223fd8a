import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { useColors } from '../../src/theme/useTheme';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => event.target.value !== '' && onChange(event.target.value)}
      style={{
        padding: 14,
        border: 0,
        borderRadius: 14,
        font: '16px Inter_400Regular',
        color: colors.textPrimary,
        background: colors.surfaceRaised,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
