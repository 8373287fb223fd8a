import { addCalendarDays } from '@floorcall/domain/time/calendar';
import { formatCalendarDate } from '@floorcall/domain/time/format';
import type { CalendarDate } from '@floorcall/domain/time/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/services';
import { radii, spacing } from '../../theme/layout';
import { useColorSchemeName } from '../../theme/useTheme';

interface DayPickerProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

function formatDay(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  return date === addCalendarDays(today, -1) ? 'Yesterday' : formatCalendarDate(date, 'EEE, MMM d');
}

/** Steps through the days up to today, or opens the platform's calendar. */
export function DayPicker({ date, today, onChange }: DayPickerProps): ReactNode {
  const { DateTimePicker } = useServices();
  const isDark = useColorSchemeName() === 'dark';
  const [isOpen, setIsOpen] = useState(false);
  const label = formatDay(date, today);

  function pickDate(pickedDate: CalendarDate): void {
    setIsOpen(false);
    onChange(pickedDate);
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="arrow-back"
          label="Previous day"
          onPress={() => pickDate(addCalendarDays(date, -1))}
        />
        <Button
          label={label}
          accessibilityLabel={`${label}, choose a day`}
          icon="calendar-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsOpen(!isOpen)}
          style={styles.dateButton}
        />
        <IconButton
          icon="arrow-forward"
          label="Next day"
          isDisabled={date >= today}
          onPress={() => pickDate(addCalendarDays(date, 1))}
        />
      </View>
      {isOpen && (
        <DateTimePicker
          label="Day"
          mode="date"
          value={date}
          maximumDate={today}
          isDark={isDark}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dateButton: { flex: 1, borderRadius: radii.pill },
});
