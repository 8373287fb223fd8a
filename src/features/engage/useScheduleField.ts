import { parseSchedule, serializeSchedule } from '@floorcall/domain/engage/schedule';
import type { ScheduleInput } from '@floorcall/domain/engage/types';
import { useController, type Control, type FieldPath } from 'react-hook-form';

import type { ScheduleFieldsProps } from './ScheduleFields';

/** Binds a form's `startsAt` and `endsAt` to the props of ScheduleFields. */
export function useScheduleField<Values extends ScheduleInput>(
  control: Control<Values, unknown, Values>,
): ScheduleFieldsProps {
  const start = useController({ control, name: 'startsAt' as FieldPath<Values> });
  const end = useController({ control, name: 'endsAt' as FieldPath<Values> });
  return {
    schedule: parseSchedule({ startsAt: start.field.value, endsAt: end.field.value }),
    errorMessage: end.fieldState.error?.message,
    onChange: (schedule) => {
      const { startsAt, endsAt } = serializeSchedule(schedule);
      start.field.onChange(startsAt);
      end.field.onChange(endsAt);
    },
  };
}
