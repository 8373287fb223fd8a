import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { guestFieldsSchema, type GuestFields } from '@floorcall/domain/guests/api';
import { checkBirthDate } from '@floorcall/domain/guests/rules';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';

export type GuestForm = UseFormReturn<GuestFields>;

const EMPTY_FIELDS: GuestFields = {
  firstName: '',
  lastName: '',
  memberNo: '',
  phone: '',
  birthDate: null,
  privateNote: '',
};

/** A form that validates with the server's schema and the venue's minimum age. */
export function useGuestForm(initialFields: Partial<GuestFields>): GuestForm {
  const venue = useVenue();
  const schema = guestFieldsSchema.test('age', ({ birthDate }, { createError }) => {
    // A stored birth date stays valid after the minimum age is raised.
    if (!birthDate || birthDate === initialFields.birthDate) return true;
    const refusal = checkBirthDate(birthDate, venue, getServerTime());
    return !refusal || createError({ path: 'birthDate', message: getErrorMessage(refusal) });
  });
  return useForm<GuestFields>({
    resolver: yupResolver(schema),
    defaultValues: { ...EMPTY_FIELDS, ...initialFields },
  });
}

/** Divides a command's refusal between the member number field and the form's Notice. */
export function getRefusalMessages(error: unknown): {
  memberNoMessage: string | null;
  formMessage: string | null;
} {
  const message = error ? getErrorMessage(error) : null;
  return hasErrorCode(error, 'memberNoInUse')
    ? { memberNoMessage: message, formMessage: null }
    : { memberNoMessage: null, formMessage: message };
}
