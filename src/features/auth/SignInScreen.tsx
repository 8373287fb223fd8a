import { signInSchema } from '@floorcall/domain/auth/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppLogo } from '../../components/AppLogo';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/services';

export function SignInScreen(): ReactNode {
  const { auth, SignInFooter } = useServices();
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAction(
    ({ email, password }: { email: string; password: string }) =>
      auth.signInWithPassword(email, password),
    { errorDisplay: 'inline' },
  );
  return (
    <FormScreen>
      <AppLogo />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
      />
      <FormTextField control={form.control} name="password" label="Password" secureTextEntry />
      <Notice message={signIn.errorMessage} />
      <Button
        label="Sign in"
        isLoading={signIn.isPending}
        onPress={form.handleSubmit(signIn.execute)}
      />
      {SignInFooter && <SignInFooter />}
    </FormScreen>
  );
}
