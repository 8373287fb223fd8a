import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse, parseISO } from 'date-fns';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Android blocks dates before 1970 unless a minimum is set. */
const EARLIEST_DATE = '1900-01-01';

/** A day without a daylight-saving change, on which every time of day exists. */
const REFERENCE_DATE = new Date(2020, 0, 15);

interface NativePickerOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate: Date;
  maximumDate?: Date;
}

function getNativeOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): NativePickerOptions {
  return {
    mode,
    value: parse(value, VALUE_FORMATS[mode], REFERENCE_DATE),
    minimumDate: parseISO(minimumDate ?? EARLIEST_DATE),
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

function AndroidPickerDialog(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeOptions(props),
      onValueChange: (_event, date) => {
        props.onChange(format(date, VALUE_FORMATS[props.mode]));
        props.onDismiss();
      },
      onDismiss: props.onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** An inline wheel on iOS and a dialog on Android. */
export function PhoneDateTimePicker(props: DateTimePickerProps): ReactNode {
  if (Platform.OS === 'android') return <AndroidPickerDialog {...props} />;
  return (
    <NativePicker
      {...getNativeOptions(props)}
      accessibilityLabel={props.label}
      display="spinner"
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => props.onChange(format(date, VALUE_FORMATS[props.mode]))}
    />
  );
}
