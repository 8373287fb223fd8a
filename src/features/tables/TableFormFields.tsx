import type { tableFieldsSchema } from '@floorcall/domain/tables/api';
import { MAX_SEATS, MIN_SEATS } from '@floorcall/domain/tables/rules';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { InferType } from 'yup';

import { FormTextField } from '../../components/FormTextField';
import { StepperRow } from '../../components/StepperRow';

export type TableFields = InferType<typeof tableFieldsSchema>;

interface TableFieldProps {
  control: Control<TableFields>;
}

export function TableLabelField({ control }: TableFieldProps): ReactNode {
  return (
    <FormTextField
      control={control}
      name="label"
      label="Table label"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

/** A row of a ListGroup. */
export function MaxSeatsRow({ control }: TableFieldProps): ReactNode {
  const { field } = useController({ control, name: 'maxSeats' });
  return (
    <StepperRow
      title="Seats"
      min={MIN_SEATS}
      max={MAX_SEATS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
