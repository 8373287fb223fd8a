import { reasonFieldsSchema } from '@floorcall/domain/insights/api';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet, useClose } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useCommand } from '../../../hooks/useCommand';
import type { RouteProps } from '../../../navigation/routes';
import { useVenue } from '../../../stores/sessionStore';

import { ReasonField } from './ReasonField';
import { formatVisitTimes } from './RegisterRow';

export function VoidAttendanceSheet({ route }: RouteProps<'VoidAttendance'>): ReactNode {
  const { record } = route.params;
  const { id: venueId, timeZone } = useVenue();
  const closeSheet = useClose();
  const voidAttendance = useCommand('voidAttendance', { errorDisplay: 'inline' });
  const form = useForm({
    resolver: yupResolver(reasonFieldsSchema),
    defaultValues: { reason: '' },
  });

  const submitForm = form.handleSubmit(async ({ reason }) => {
    if (!(await voidAttendance.execute({ venueId, attendanceId: record.id, reason }))) return;
    closeSheet();
    showToast({ message: 'Record voided' });
  });

  return (
    <Sheet
      title="Void this record?"
      subtitle={`${record.guestName} · ${formatVisitTimes(record, timeZone)}`}
      footer={
        <>
          <Notice message={voidAttendance.errorMessage} />
          <Button
            label="Void for good"
            variant="danger"
            onPress={submitForm}
            {...voidAttendance.buttonProps}
          />
        </>
      }
    >
      <Text color="textSecondary">
        It stays in the register but no longer counts in Insights or campaigns. This can’t be
        undone.
      </Text>
      <ReasonField control={form.control} name="reason" placeholder="Checked in the wrong guest" />
    </Sheet>
  );
}
