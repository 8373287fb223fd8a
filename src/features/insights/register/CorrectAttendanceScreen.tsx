import {
  correctionFormSchema,
  createCorrectionForm,
  getCorrectedTimes,
  type CorrectionForm,
} from '@floorcall/domain/insights/correctionForm';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { DateTimeFields, type DateTimeField } from '../../../components/DateTimeFields';
import { FormScreen } from '../../../components/FormScreen';
import { BackHeader } from '../../../components/Headers';
import { Notice } from '../../../components/Notice';
import { useClose } from '../../../components/Sheet';
import { showToast } from '../../../components/toast';
import { useCommand } from '../../../hooks/useCommand';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { RouteProps } from '../../../navigation/routes';
import { useVenue } from '../../../stores/sessionStore';

import { ReasonField } from './ReasonField';

export function CorrectAttendanceScreen({ route }: RouteProps<'CorrectAttendance'>): ReactNode {
  const { record } = route.params;
  const { id: venueId, timeZone } = useVenue();
  const closeScreen = useClose();
  const correctAttendance = useCommand('correctAttendance', { errorDisplay: 'inline' });
  const form = useForm<CorrectionForm>({
    resolver: yupResolver(correctionFormSchema),
    defaultValues: createCorrectionForm(record, timeZone),
  });
  const values = useWatch({ control: form.control });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (fields) => {
    const times = getCorrectedTimes(fields, record, timeZone);
    const input = { venueId, attendanceId: record.id, reason: fields.reason, ...times };
    if (!(await correctAttendance.execute(input))) return;
    allowLeaving();
    closeScreen();
    showToast({ message: 'Record corrected' });
  });

  function bindField(
    name: Exclude<keyof CorrectionForm, 'reason'>,
  ): Pick<DateTimeField, 'value' | 'onChange'> {
    return {
      value: values[name] ?? null,
      onChange(value) {
        form.setValue(name, value, { shouldDirty: true });
        correctAttendance.clearError();
      },
    };
  }

  return (
    <FormScreen
      header={<BackHeader title="Correct times" subtitle={record.guestName} />}
      footer={
        <>
          <Notice message={correctAttendance.errorMessage} />
          <Button label="Save correction" onPress={submitForm} {...correctAttendance.buttonProps} />
        </>
      }
    >
      <DateTimeFields
        fields={[
          { label: 'Check-in date', mode: 'date', ...bindField('checkInDate') },
          { label: 'Check-in time', mode: 'time', ...bindField('checkInTime') },
        ]}
      />
      <DateTimeFields
        fields={[
          { label: 'Check-out date', mode: 'date', ...bindField('checkOutDate') },
          {
            label: 'Check-out time',
            mode: 'time',
            placeholder: 'Still here',
            initialValue: values.checkInTime,
            ...bindField('checkOutTime'),
          },
        ]}
      />
      <ReasonField control={form.control} name="reason" placeholder="Left without checking out" />
    </FormScreen>
  );
}
