import * as yup from 'yup';

import { displayNameSchema } from '../users/schemas';
import { createObjectSchema, emailSchema } from '../validation/fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// Passwords are never trimmed or normalized, since every character of one counts.
const currentPasswordSchema = yup.string().required('Enter your password.');
const newPasswordSchema = yup
  .string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const signInSchema = createObjectSchema({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const newAccountSchema = createObjectSchema({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordResetSchema = createObjectSchema({ email: emailSchema });

export const reauthenticationSchema = createObjectSchema({ password: currentPasswordSchema });

export const passwordChangeSchema = createObjectSchema({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema.test(
    'differsFromCurrent',
    'Choose a password that differs from your current one.',
    (newPassword, { parent }) =>
      newPassword !== (parent as { currentPassword: string }).currentPassword,
  ),
});

export type SignInFields = yup.InferType<typeof signInSchema>;
export type NewAccountFields = yup.InferType<typeof newAccountSchema>;
export type PasswordChangeFields = yup.InferType<typeof passwordChangeSchema>;
