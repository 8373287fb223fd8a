import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from './phone';

/** Answers the production picker as the phone does: a dialog on Android, a wheel on iOS. */
export async function pickDateTime(label: string, phoneDate: Date, expectedText: string) {
  const changeEvent = { nativeEvent: { timestamp: phoneDate.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.(changeEvent, phoneDate));
  }
  await pressControl(new RegExp(`^${label}, `));
  if (Platform.OS === 'ios')
    fireEvent(await screen.findByLabelText(label), 'valueChange', changeEvent, phoneDate);
  await screen.findByRole('button', { name: `${label}, ${expectedText}` });
}
