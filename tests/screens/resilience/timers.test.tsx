import { formatStopwatch } from '@floorcall/domain/time/format';
import { MINUTE_MS } from '@floorcall/domain/time/types';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { LiveText } from '../../../src/components/LiveText';
import { Text } from '../../../src/components/Text';
import { getServerTime } from '../../../src/stores/clockStore';
import { createFloor } from '../../support/faults';
import { launchApp } from '../../support/phone';

afterEach(() => jest.useRealTimers());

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

describe('a phone clock that is 10 minutes fast', () => {
  const getRealTime = Date.now;

  afterEach(() => {
    Date.now = getRealTime;
  });

  it('does not move the time that timers use', async () => {
    const { supervisor } = await createFloor();
    Date.now = () => getRealTime() + 10 * MINUTE_MS;

    await launchApp(supervisor);

    await waitFor(() => expect(Math.abs(getServerTime() - getRealTime())).toBeLessThan(MINUTE_MS));
  });
});
