import type { ReactNode } from 'react';

import { SignInScreen } from './SignInScreen';
import { Stack } from '../../navigation/stack';

export type AuthRouteParams = {
  SignIn: undefined;
};

export function renderAuthScreens(): ReactNode {
  return <Stack.Screen name="SignIn" component={SignInScreen} />;
}
