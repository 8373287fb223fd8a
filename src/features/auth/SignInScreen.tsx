import { signInSchema, type SignInFields } from '@floorcall/domain/auth/schemas';
import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { sizes, spacing } from '../../theme/layout';
import { PendingInviteNotice } from '../memberships/PendingInviteNotice';

import { EmailAndPasswordFields } from './EmailAndPasswordFields';
import { SignOutNotice } from './SignOutNotice';
import { SocialSignInButtons } from './SocialSignInButtons';

const FORM_WIDTH = 440;

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactNode {
  const { auth, SignInFooter } = useServices();
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAction(
    ({ email, password }: SignInFields) => auth.signInWithPassword(email, password),
    { errorDisplay: 'inline' },
  );
  const submitForm = form.handleSubmit(signIn.execute);
  const isRetry =
    hasErrorCode(signIn.error, 'signInTimeout') || hasErrorCode(signIn.error, 'signInUnreachable');

  function openWithEmail(routeName: 'CreateAccount' | 'ResetPassword'): void {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <FormScreen>
      <View style={styles.column}>
        <View style={styles.brand}>
          <AppLogo size={80} />
          <Text role="heading" variant="display" style={styles.appName}>
            Floorcall
          </Text>
          <Text color="textSecondary" isCentered>
            Every table, seat and dealer, live.
          </Text>
        </View>
        <SignOutNotice />
        <PendingInviteNotice />
        <FormProvider {...form}>
          <EmailAndPasswordFields onSubmit={submitForm} />
        </FormProvider>
        <Touchable
          onPress={() => openWithEmail('ResetPassword')}
          style={[styles.link, styles.resetLink]}
        >
          <Text variant="bodyStrong" color="accent">
            Forgot password?
          </Text>
        </Touchable>
        <Notice message={signIn.errorMessage} />
        <Button
          label={isRetry ? 'Try again' : 'Sign in'}
          isLoading={signIn.isPending}
          onPress={submitForm}
        />
        <SocialSignInButtons isDisabled={signIn.isPending} />
        <Touchable
          aria-label="Create an account"
          onPress={() => openWithEmail('CreateAccount')}
          style={styles.link}
        >
          <Text color="textSecondary" isCentered>
            New here?{' '}
            <Text variant="bodyStrong" color="accent">
              Create an account
            </Text>
          </Text>
        </Touchable>
        {SignInFooter && <SignInFooter />}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    gap: spacing.md,
  },
  brand: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
  appName: { marginTop: spacing.sm, fontSize: 34, lineHeight: 40 },
  link: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm, justifyContent: 'center' },
  resetLink: { alignSelf: 'flex-end' },
});
