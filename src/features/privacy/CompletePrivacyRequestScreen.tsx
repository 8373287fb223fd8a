import { privacyCommandSchemas } from '@floorcall/domain/privacy/api';
import { MAX_PRIVACY_TEXT_LENGTH } from '@floorcall/domain/privacy/rules';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RouteProps } from '../../navigation/routes';

import { formatRequester, PrivacyRequestCard } from './PrivacyRequestCard';

export function CompletePrivacyRequestScreen({
  route,
}: RouteProps<'CompletePrivacyRequest'>): ReactNode {
  const { request } = route.params;
  const closeScreen = useClose();
  const completeRequest = useCommand('completePrivacyRequest', { errorDisplay: 'inline' });
  const form = useForm({
    resolver: yupResolver(privacyCommandSchemas.completePrivacyRequest),
    defaultValues: { organizationId: request.organizationId, requestId: request.id, response: '' },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (input) => {
    if (!(await completeRequest.execute(input))) return;
    allowLeaving();
    closeScreen();
    showToast({ message: 'Request completed' });
  });

  return (
    <FormScreen
      header={<BackHeader title="Answer request" />}
      footer={
        <>
          <Notice message={completeRequest.errorMessage} />
          <Button label="Complete request" onPress={submitForm} {...completeRequest.buttonProps} />
        </>
      }
    >
      <PrivacyRequestCard request={request} correspondent={formatRequester(request)} />
      <FormTextField
        control={form.control}
        name="response"
        label="Your answer"
        hint={`${request.requesterName} sees this, and it can’t be changed later. Export or erase a guest from their profile.`}
        multiline
        lengthLimit={MAX_PRIVACY_TEXT_LENGTH}
      />
    </FormScreen>
  );
}
