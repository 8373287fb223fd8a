import type { GuestFields } from '@floorcall/domain/guests/api';
import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/FormTextField';
import type { TextFieldProps } from '../../components/TextField';

import { BirthDateField } from './BirthDateField';
import { DuplicateWarning } from './DuplicateWarning';
import type { GuestForm } from './useGuestForm';

interface ProfileFieldProps extends TextFieldProps {
  form: GuestForm;
  name: keyof GuestFields;
  /** The field that the return key moves to. Without one, it closes the keyboard. */
  nextName?: keyof GuestFields;
}

/** Autofill is off, since it would offer the staff member's own details. */
function ProfileField({ form, nextName, ...props }: ProfileFieldProps): ReactNode {
  return (
    <FormTextField
      control={form.control}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...props}
    />
  );
}

interface GuestProfileFieldsProps {
  form: GuestForm;
  /** The server's refusal of the member number. */
  memberNoMessage: string | null;
  /** The guest being edited, who is no duplicate of themselves. */
  editedGuestId?: string;
  onSelectDuplicate?: (guest: Guest) => unknown;
}

export function GuestProfileFields({
  form,
  memberNoMessage,
  editedGuestId,
  onSelectDuplicate,
}: GuestProfileFieldsProps): ReactNode {
  const { firstName, lastName } = form.formState.defaultValues ?? {};
  return (
    <>
      <ButtonRow>
        <ProfileField
          form={form}
          name="firstName"
          nextName="lastName"
          label="First name"
          autoFocus={!firstName}
        />
        <ProfileField
          form={form}
          name="lastName"
          nextName="memberNo"
          label="Last name"
          autoFocus={Boolean(firstName) && !lastName}
        />
      </ButtonRow>
      <ButtonRow>
        <ProfileField
          form={form}
          name="memberNo"
          nextName="phone"
          label="Member number"
          placeholder="Automatic"
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
          errorMessage={memberNoMessage}
        />
        <ProfileField
          form={form}
          name="phone"
          label="Phone"
          placeholder="Optional"
          inputMode="tel"
        />
      </ButtonRow>
      <DuplicateWarning form={form} excludedGuestId={editedGuestId} onSelect={onSelectDuplicate} />
      <BirthDateField form={form} />
    </>
  );
}
