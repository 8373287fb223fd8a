import { formatCalendarDate } from '@floorcall/domain/time/format';
import { format, parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../services/services';
import { spacing } from '../theme/layout';
import { useColorSchemeName } from '../theme/useTheme';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const ICONS_BY_MODE = { date: 'calendar-outline', time: 'time-outline' } as const;

/** With less of the window per field, an icon would push the value onto a second line. */
const MIN_FIELD_WIDTH_FOR_ICON = 180;

export interface DateTimeField extends FieldProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, without a time zone. */
  value: string | null;
  /** Where the picker starts while `value` is null. */
  initialValue?: string;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
}

function formatValue({ mode, value }: DateTimeField): string | null {
  if (value === null) return null;
  return mode === 'date' ? formatCalendarDate(value) : format(parse(value, 'HH:mm', 0), 'h:mm a');
}

/** One or two date or time fields side by side. The platform's picker opens at full width under them. */
export function DateTimeFields({ fields }: { fields: DateTimeField[] }): ReactNode {
  const { DateTimePicker } = useServices();
  const isDark = useColorSchemeName() === 'dark';
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= fields.length * MIN_FIELD_WIDTH_FOR_ICON;
  const openField = fields.find((field) => field.label === openLabel);

  function togglePicker(label: string): void {
    Keyboard.dismiss();
    setOpenLabel(label === openLabel ? null : label);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {fields.map((field) => (
          <View key={field.label} style={styles[field.mode]}>
            <PickerField
              label={field.label}
              hint={field.hint}
              errorMessage={field.errorMessage}
              placeholder={field.placeholder}
              valueText={formatValue(field)}
              icon={hasIcons ? ICONS_BY_MODE[field.mode] : null}
              isActive={field === openField}
              onPress={() => togglePicker(field.label)}
            />
          </View>
        ))}
      </View>
      {openField && (
        <DateTimePicker
          key={openField.label}
          {...openField}
          value={openField.value ?? openField.initialValue ?? ''}
          isDark={isDark}
          onDismiss={() => setOpenLabel(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 5 },
  time: { flex: 4 },
});
