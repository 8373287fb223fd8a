import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';

import { Notice } from '../../../src/components/Notice';
import { hideToast, showToast, ToastHost } from '../../../src/components/toast';
import { MOTION_DURATION_MS } from '../../../src/theme/layout';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe('Notice', () => {
  it('speaks a refusal on iOS, and leaves it to the live region on Android', () => {
    render(<Notice message="Seat just taken" />);

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
      Platform.OS === 'ios' ? [['Seat just taken']] : [],
    );
  });

  it('does not speak an explanation', () => {
    render(<Notice tone="info" message="You have an invite" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('a confirmation that follows an alert', () => {
  function getShownMessages() {
    return jest.mocked(Toast.show).mock.calls.map(([{ props }]) => props.message as string);
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Toast, 'show');
    showToast({ message: 'Call floor', tone: 'warning', action: { label: 'View', onPress() {} } });
    showToast({ message: 'Ana seated' });
  });

  afterEach(() => {
    hideToast();
    jest.useRealTimers();
  });

  it('leaves the alert on screen', () => {
    expect(getShownMessages()).toEqual(['Call floor']);
  });

  it('shows once the alert could be read', () => {
    jest.runOnlyPendingTimers();

    expect(getShownMessages()).toEqual(['Call floor', 'Ana seated']);
  });
});

describe('ToastHost', () => {
  it.each([
    [MOTION_DURATION_MS, false],
    [0, true],
  ])('animates for %d ms when reduced motion is %s', (duration, isMotionReduced) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    render(<ToastHost />);

    expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toMatchObject({ duration });
  });
});
