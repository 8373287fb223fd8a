import { formatStopwatch } from '@floorcall/domain/time/format';
import { act, render, screen } from '@testing-library/react-native';

import { LiveText } from '../../../src/components/LiveText';
import { Text } from '../../../src/components/Text';

it('renders only a timer’s text on a tick', () => {
  jest.useFakeTimers({ now: 0 });
  const renderRow = jest.fn(() => (
    <Text>
      Waiting <LiveText getText={formatStopwatch} />
    </Text>
  ));
  const Row = renderRow;
  render(<Row />);

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText('Waiting 0:05')).toBeOnTheScreen();
  expect(renderRow).toHaveBeenCalledTimes(1);
});
