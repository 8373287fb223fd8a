import type { ReactNode } from 'react';

import { Stack } from '../../navigation/stack';

import { CreateAccountScreen } from './CreateAccountScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

/** `email` is whatever was typed on Sign-in. */
export type AuthRouteParams = {
  SignIn: undefined;
  CreateAccount: { email: string };
  ResetPassword: { email: string };
};

export function renderAuthScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  );
}
