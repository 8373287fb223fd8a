/** Values are wall-clock text without a time zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  isDark: boolean;
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog has closed. An inline picker never calls it. */
  onDismiss: () => void;
}
