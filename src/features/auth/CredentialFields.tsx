import { MIN_PASSWORD_LENGTH } from '@floorcall/domain/auth/schemas';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';

export function EmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS saves and offers a password only beside a username field.
      textContentType="username"
      {...props}
    />
  );
}

/** With `isNew`, it states the rule and lets a password manager suggest one. */
export function PasswordField<Values extends FieldValues, Output>({
  label = 'Password',
  isNew,
  ...props
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      label="Full name"
      hint="Your team sees this name."
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
      {...props}
    />
  );
}
