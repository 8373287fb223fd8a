import { parseSchedule, serializeSchedule } from '@floorcall/domain/engage/schedule';
import { MAX_TITLE_LENGTH } from '@floorcall/domain/engage/schemas';
import type { Schedule, ScheduleInput } from '@floorcall/domain/engage/types';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';

import { PublicationPreview } from './PublicationPreview';
import { ScheduleFields } from './ScheduleFields';

/** The form values that events and campaigns share. Each has one of the two body fields. */
export interface PublicationValues extends ScheduleInput {
  title: string;
  description?: string;
  message?: string;
}

interface PublicationFieldsProps {
  titlePlaceholder: string;
  bodyField: {
    name: 'description' | 'message';
    label: string;
    placeholder: string;
    lengthLimit: number;
  };
  /** Further fields, between the body and the schedule. */
  children?: ReactNode;
}

/** The title, body, schedule and preview of the form in the surrounding PublicationEditor. */
export function PublicationFields({
  titlePlaceholder,
  bodyField,
  children,
}: PublicationFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<PublicationValues>();
  const [title, body = ''] = useWatch({ control, name: ['title', bodyField.name] });
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const schedule = parseSchedule({ startsAt: start.field.value, endsAt: end.field.value });

  function changeSchedule(nextSchedule: Schedule): void {
    const { startsAt, endsAt } = serializeSchedule(nextSchedule);
    start.field.onChange(startsAt);
    end.field.onChange(endsAt);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={titlePlaceholder}
        lengthLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(bodyField.name)}
      />
      <FormTextField control={control} multiline {...bodyField} />
      {children}
      <ScheduleFields
        schedule={schedule}
        errorMessage={end.fieldState.error?.message}
        onChange={changeSchedule}
      />
      <PublicationPreview title={title} body={body} schedule={schedule} />
    </>
  );
}
