import { MAX_REASON_LENGTH } from '@floorcall/domain/insights/api';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '../../../components/FormTextField';

/** The manager's reason for amending a record. */
export function ReasonField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      label="Reason"
      hint="It goes in the activity log with your name."
      lengthLimit={MAX_REASON_LENGTH}
      autoCapitalize="sentences"
      enterKeyHint="done"
      {...props}
    />
  );
}
