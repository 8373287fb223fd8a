import type { IconName } from '../../components/Icon';
import type { SignInMethod } from '../../services/auth';

export const SIGN_IN_METHODS: Record<SignInMethod, { label: string; icon: IconName }> = {
  password: { label: 'Email and password', icon: 'mail-outline' },
  apple: { label: 'Apple', icon: 'logo-apple' },
  google: { label: 'Google', icon: 'logo-google' },
};
