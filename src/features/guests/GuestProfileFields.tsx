import { addCalendarDays, getCalendarDate } from '@floorcall/domain/time/calendar';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DateTimeFields } from '../../components/DateTimeFields';
import { FormTextField } from '../../components/FormTextField';
import { useNow } from '../../hooks/useNow';
import { useVenue } from '../../stores/sessionStore';

import type { GuestForm } from './useGuestForm';

/** The picker starts at a typical guest's age, so that few years have to be scrolled. */
const INITIAL_AGE_DAYS = 35 * 365;

/** Autofill is off, since it would offer the staff member's own details. */
const TEXT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

function BirthDateField({ form }: { form: GuestForm }): ReactNode {
  const { settings, timeZone } = useVenue();
  const today = useNow((now) => getCalendarDate(now, timeZone));
  const { field, fieldState } = useController({ control: form.control, name: 'birthDate' });

  function changeBirthDate(birthDate: string | null): void {
    field.onChange(birthDate);
    void form.trigger('birthDate');
  }

  return (
    <>
      <DateTimeFields
        fields={[
          {
            label: 'Birth date',
            mode: 'date',
            value: field.value ?? null,
            initialValue: addCalendarDays(today, -INITIAL_AGE_DAYS),
            maximumDate: today,
            placeholder: 'Optional',
            hint: `Guests must be ${settings.minimumAge} or older.`,
            errorMessage: fieldState.error?.message,
            onChange: changeBirthDate,
          },
        ]}
      />
      {Boolean(field.value) && (
        <Button
          label="Clear birth date"
          variant="plain"
          isCompact
          onPress={() => changeBirthDate(null)}
        />
      )}
    </>
  );
}

interface GuestProfileFieldsProps {
  form: GuestForm;
  /** The server's refusal of the member number. */
  memberNoMessage: string | null;
  /** Shown under the name and phone, which it is about. */
  duplicateWarning: ReactNode;
}

export function GuestProfileFields({
  form,
  memberNoMessage,
  duplicateWarning,
}: GuestProfileFieldsProps): ReactNode {
  return (
    <>
      <ButtonRow>
        <FormTextField
          {...TEXT_PROPS}
          control={form.control}
          name="firstName"
          label="First name"
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus('lastName')}
        />
        <FormTextField
          {...TEXT_PROPS}
          control={form.control}
          name="lastName"
          label="Last name"
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus('memberNo')}
        />
      </ButtonRow>
      <ButtonRow>
        <FormTextField
          {...TEXT_PROPS}
          control={form.control}
          name="memberNo"
          label="Member number"
          placeholder="Automatic"
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
          errorMessage={memberNoMessage}
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone"
          placeholder="Optional"
          autoComplete="off"
          inputMode="tel"
          enterKeyHint="done"
        />
      </ButtonRow>
      {duplicateWarning}
      <BirthDateField form={form} />
    </>
  );
}
