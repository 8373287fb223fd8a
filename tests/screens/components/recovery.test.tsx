import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../../support/phone';

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows a recovery screen from which the app reloads', async () => {
    let isFailing = true;
    function SignInFooter() {
      if (isFailing) throw new Error('render failed');
      return null;
    }
    await launchApp(null, { SignInFooter });
    await screen.findByText('Floorcall hit a problem');
    isFailing = false;

    await pressControl('Reload');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
