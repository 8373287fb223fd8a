import type { CommandInput } from '@floorcall/domain/api';
import { privacyCommandSchemas } from '@floorcall/domain/privacy/api';
import { MAX_PRIVACY_TEXT_LENGTH, PRIVACY_RESPONSE_DAYS } from '@floorcall/domain/privacy/rules';
import {
  PRIVACY_REQUEST_LABELS,
  PRIVACY_REQUEST_TYPES,
  type OrganizationOption,
} from '@floorcall/domain/privacy/types';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { FetchedContent } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServerQuery } from '../../hooks/useFetch';

const TITLE = 'Write a request';

function PrivacyRequestForm({ recipients }: { recipients: OrganizationOption[] }): ReactNode {
  const closeScreen = useClose();
  const createRequest = useCommand('createPrivacyRequest', { errorDisplay: 'inline' });
  const form = useForm<CommandInput<'createPrivacyRequest'>>({
    resolver: yupResolver(privacyCommandSchemas.createPrivacyRequest),
    defaultValues: { organizationId: recipients[0]?.organizationId, type: 'access', message: '' },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.dirtyFields.message === true);

  const submitForm = form.handleSubmit(async (input) => {
    if (!(await createRequest.execute(input))) return;
    allowLeaving();
    closeScreen();
    showToast({ message: 'Request sent' });
  });

  return (
    <FormScreen
      header={<BackHeader title={TITLE} />}
      footer={
        <>
          <Notice message={createRequest.errorMessage} />
          <Button label="Send request" onPress={submitForm} {...createRequest.buttonProps} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="organizationId"
        render={({ field }) => (
          <Field label="Send to">
            <ListGroup>
              {recipients.map(({ organizationId, name }) => (
                <ListRow
                  key={organizationId}
                  title={name}
                  leading={<IconTile icon="business-outline" />}
                  isSelected={field.value === organizationId}
                  onPress={() => field.onChange(organizationId)}
                />
              ))}
            </ListGroup>
          </Field>
        )}
      />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => (
          <Field label="What you’re asking for">
            <ChipRow isWrapped>
              {PRIVACY_REQUEST_TYPES.map((type) => (
                <Chip
                  key={type}
                  label={PRIVACY_REQUEST_LABELS[type]}
                  isSelected={field.value === type}
                  onPress={() => field.onChange(type)}
                />
              ))}
            </ChipRow>
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="message"
        label="Your request"
        hint={`Only the owners see it, with your name and email. They have ${PRIVACY_RESPONSE_DAYS} days to answer.`}
        multiline
        lengthLimit={MAX_PRIVACY_TEXT_LENGTH}
      />
    </FormScreen>
  );
}

export function PrivacyRequestFormScreen(): ReactNode {
  const result = useServerQuery('listPrivacyRecipients', {});
  const recipients = result.data?.organizations ?? [];
  if (recipients.length > 0) return <PrivacyRequestForm recipients={recipients} />;
  return (
    <Screen header={<BackHeader title={TITLE} />}>
      <ScreenScrollView>
        <FetchedContent result={result}>
          {() => (
            <EmptyState
              picture="business-outline"
              title="Nobody to write to"
              message="No organization holds data about you. You can still get a copy of your data, or delete your account in Settings."
            />
          )}
        </FetchedContent>
      </ScreenScrollView>
    </Screen>
  );
}
