import { screen } from '@testing-library/react-native';

import { getLocalAddress, PROJECT_ID } from '../../../dev/emulatorConfig';
import { fillField, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createAccount, createUniqueEmail } from '../../support/room';

async function requestPasswordReset(email: string) {
  await launchApp(null);
  await fillField('Email', email);
  await pressControl('Forgot password?');
  await pressControl('Send reset link');
}

async function readSentEmails() {
  const { host, ports } = getLocalAddress();
  const response = await fetch(
    `http://${host}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return (await response.json()).oobCodes;
}

describe('Reset password', () => {
  it('sends a link to the address that was typed on Sign-in', async () => {
    const { email } = await createAccount(remoteAccounts);

    await requestPasswordReset(email);

    await screen.findByText('Check your email');
    expect(await readSentEmails()).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  it('refuses a malformed address beside the field', async () => {
    await requestPasswordReset('robin@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/email/);
  });

  it('keeps the address for another attempt', async () => {
    const email = createUniqueEmail();
    await requestPasswordReset(email);

    await pressControl('No email? Try again');

    await screen.findByRole('button', { name: 'Send reset link' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
});
