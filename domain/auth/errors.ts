import type { ErrorMessages } from '../errors/types';

export const authErrorMessages = {
  signInUnreachable: 'Can’t reach sign-in. Check your connection and try again.',
  signInTimeout: 'Sign-in is taking too long. Check your connection and try again.',
  credentialsRejected: 'That email and password don’t match. Try again or reset your password.',
  passwordIncorrect: 'That isn’t your password. Try again.',
  emailInvalid: 'That email address isn’t valid. Check it for typos.',
  emailInUse: 'That email already has an account. Sign in instead.',
  passwordTooWeak: 'That password is too easy to guess. Choose a longer one.',
  accountDisabled: 'This account is disabled. Ask your manager.',
  accountMismatch: 'That’s a different account. Choose the one you’re signed in with.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes or reset your password.',
  otherSignInMethod: 'This email signs in another way. Use the method you first signed up with.',
  recentSignInRequired: 'For your security, confirm it’s you and try again.',
  playServicesUnavailable:
    'Google sign-in needs Google Play services. Update them, or sign in with your email.',
  signInFailed: 'Sign-in didn’t work. Try again or use another method.',
} satisfies ErrorMessages;
