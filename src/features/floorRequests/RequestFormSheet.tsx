import { requestFieldsSchema } from '@floorcall/domain/floorRequests/api';
import { floorRequestErrorMessages } from '@floorcall/domain/floorRequests/errors';
import { MAX_REQUEST_NOTE_LENGTH } from '@floorcall/domain/floorRequests/rules';
import { FLOOR_REQUEST_LABELS } from '@floorcall/domain/floorRequests/types';
import type { Table } from '@floorcall/domain/tables/types';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useVenue } from '../../stores/sessionStore';
import { useDealerDuty } from '../dealers/useDealerDuty';
import { useDealerSeats } from '../dealers/useDealerSeats';
import { formatTableTitle } from '../tables/tableTitle';

interface SeatFieldProps {
  table: Table;
  value: number | undefined;
  onChange: (seatNo: number | undefined) => void;
}

function SeatField({ table, value, onChange }: SeatFieldProps): ReactNode {
  const seats = [...(useDealerSeats(table) ?? [])].sort(
    (first, second) => first.seatNo - second.seatNo,
  );
  if (seats.length === 0) return null;
  return (
    <Field label="Who is leaving? (optional)">
      <ChipRow isWrapped>
        {seats.map(({ seatNo, firstName }) => (
          <Chip
            key={seatNo}
            label={`${seatNo} · ${firstName}`}
            isSelected={seatNo === value}
            onPress={() => onChange(seatNo === value ? undefined : seatNo)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function RequestFormSheet({ route }: RouteProps<'RequestForm'>): ReactNode {
  const { type, sentRequest } = route.params;
  const venueId = useVenue().id;
  const { table } = useDealerDuty();
  const closeSheet = useClose();
  const createRequest = useCommand('createFloorRequest', { errorDisplay: 'inline' });
  const [seatNo, setSeatNo] = useState(sentRequest?.seatNo ?? undefined);
  const form = useForm({
    resolver: yupResolver(requestFieldsSchema),
    defaultValues: { note: sentRequest?.note ?? '' },
  });

  const submitForm = form.handleSubmit(async ({ note }) => {
    // Repeating a request with an empty form must not erase the note that was sent with it.
    const input = { venueId, type, seatNo, note: sentRequest ? note : note || undefined };
    if (!(await createRequest.execute(input))) return;
    closeSheet();
    showToast({ message: 'Sent to the floor' });
  });

  return (
    <Sheet
      title={FLOOR_REQUEST_LABELS[type]}
      subtitle={table && formatTableTitle(table)}
      footer={
        <>
          <Notice
            message={
              table ? createRequest.errorMessage : floorRequestErrorMessages.dealerWithoutTable
            }
          />
          <Button
            label={sentRequest ? 'Send note' : 'Send request'}
            onPress={submitForm}
            isLoading={createRequest.isPending}
            isDisabled={createRequest.isDisabled || !table}
          />
        </>
      }
    >
      {table && type === 'playerChange' && !sentRequest && (
        <SeatField table={table} value={seatNo} onChange={setSeatNo} />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What should the floor know?"
        lengthLimit={MAX_REQUEST_NOTE_LENGTH}
        autoFocus={type !== 'playerChange'}
        autoCapitalize="sentences"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
