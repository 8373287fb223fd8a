import type { SignInFields } from '@floorcall/domain/auth/schemas';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { EmailField, PasswordField } from './CredentialFields';

interface EmailAndPasswordFieldsProps {
  emailHint?: string;
  isNewPassword?: boolean;
  onSubmit: () => unknown;
}

/** Binds to the enclosing FormProvider. The return key leads from the email to `onSubmit`. */
export function EmailAndPasswordFields({
  emailHint,
  isNewPassword,
  onSubmit,
}: EmailAndPasswordFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<SignInFields>();
  return (
    <>
      <EmailField
        control={control}
        name="email"
        hint={emailHint}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isNew={isNewPassword}
        enterKeyHint="go"
        onSubmitEditing={() => void onSubmit()}
      />
    </>
  );
}
