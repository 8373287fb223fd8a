import { getInstant, getLocalDateTime, moveScheduleStart } from '@floorcall/domain/engage/schedule';
import type { Schedule } from '@floorcall/domain/engage/types';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';

import { DateTimeFields, type DateTimeField } from '../../components/DateTimeFields';
import { Field } from '../../components/Field';
import { SectionLabel } from '../../components/SectionLabel';
import { useVenue } from '../../stores/sessionStore';
import { formatTimeZone } from '../venues/timeZones';

interface ScheduleFieldsProps {
  schedule: Schedule;
  errorMessage?: string;
  onChange: (schedule: Schedule) => void;
}

/** Picks a start and an end on the venue's clock, whatever zone the phone is in. */
export function ScheduleFields({
  schedule,
  errorMessage,
  onChange,
}: ScheduleFieldsProps): ReactNode {
  const { timeZone } = useVenue();

  function createFields(
    labelPrefix: string,
    instant: EpochMs,
    setInstant: (instant: EpochMs) => void,
  ): DateTimeField[] {
    const localDateTime = getLocalDateTime(instant, timeZone);
    return (['date', 'time'] as const).map((mode) => ({
      label: `${labelPrefix} ${mode}`,
      mode,
      value: localDateTime[mode],
      onChange: (value) => setInstant(getInstant({ ...localDateTime, [mode]: value }, timeZone)),
    }));
  }

  return (
    <>
      <SectionLabel label="When" />
      <DateTimeFields
        fields={createFields('Start', schedule.startsAt, (startsAt) =>
          onChange(moveScheduleStart(schedule, startsAt)),
        )}
      />
      <Field hint={`Venue time: ${formatTimeZone(timeZone)}`} errorMessage={errorMessage}>
        <DateTimeFields
          fields={createFields('End', schedule.endsAt, (endsAt) =>
            onChange({ ...schedule, endsAt }),
          )}
        />
      </Field>
    </>
  );
}
