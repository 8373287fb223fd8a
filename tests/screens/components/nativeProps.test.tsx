import { render, screen } from '@testing-library/react-native';
import { Appearance, StyleSheet } from 'react-native';

import { Switch } from '../../../src/components/Switch';
import { Text } from '../../../src/components/Text';
import { TextField } from '../../../src/components/TextField';
import { startNativeAppearanceSync } from '../../../src/services/phone/nativeAppearance';
import { useAppearanceStore } from '../../../src/stores/appearanceStore';

function getLineHeight(text: string) {
  return StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
}

// Queries by label also accept `aria-` props that a phone ignores, so these read the native props.
describe('what reaches a native view', () => {
  it('labels a switch', () => {
    render(<Switch label="On duty" value onChange={jest.fn()} />);

    expect(screen.getByLabelText('On duty')).toHaveProp('accessibilityLabel', 'On duty');
  });

  it('marks a live text as a live region', () => {
    render(<Text aria-live="polite">19</Text>);

    expect(screen.getByText('19')).toHaveProp('accessibilityLiveRegion', 'polite');
  });

  it('gives a field its error as the hint that a screen reader speaks', () => {
    render(<TextField label="Email" errorMessage="Enter your email." />);

    expect(screen.getByLabelText('Email')).toHaveProp('accessibilityHint', 'Enter your email.');
  });

  it('gives no line height to a text that shrinks to fit', () => {
    render(<Text adjustsFontSizeToFit>Requests</Text>);

    expect(getLineHeight('Requests')).toBeUndefined();
  });

  it('leaves the line height to the outer of two nested texts', () => {
    render(
      <Text variant="hero">
        7<Text>/9</Text>
      </Text>,
    );

    expect([getLineHeight('7/9'), getLineHeight('/9')]).toEqual([52, undefined]);
  });
});

describe('the native color scheme', () => {
  it.each([
    ['dark', 'dark'],
    ['unspecified', 'system'],
  ])('is %s for the setting %s', (colorScheme, appearance) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const stopSync = startNativeAppearanceSync();

    useAppearanceStore.setState({ appearance });

    expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
    stopSync();
  });
});
