import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';

import { Notice } from '../../../src/components/Notice';
import { ToastHost } from '../../../src/components/toast';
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
