import { addCalendarDays, getCalendarDate } from '@floorcall/domain/time/calendar';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../components/Button';
import { DateTimeFields } from '../../components/DateTimeFields';
import { useNow } from '../../hooks/useNow';
import { useVenue } from '../../stores/sessionStore';

import type { GuestForm } from './useGuestForm';

/** The picker starts at a typical guest's age, so that few years have to be scrolled. */
const INITIAL_AGE_DAYS = 35 * 365;

export function BirthDateField({ form }: { form: GuestForm }): ReactNode {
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
