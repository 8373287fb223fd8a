import { checkOrganizationName } from '@floorcall/domain/privacy/rules';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';

export function CloseOrganizationSheet({ route }: RouteProps<'CloseOrganization'>): ReactNode {
  const { organizationId, name } = route.params;
  const closeSheet = useClose();
  const closeOrganization = useCommand('closeOrganization', { errorDisplay: 'inline' });
  const [confirmationName, setConfirmationName] = useState('');
  const isNameConfirmed = checkOrganizationName(confirmationName, name) === null;

  async function submitForm(): Promise<void> {
    if (!(await closeOrganization.execute({ organizationId, confirmationName }))) return;
    closeSheet();
    showToast({ message: `${name} is closed` });
  }

  return (
    <Sheet
      title={`Close ${name}?`}
      footer={
        <>
          <Notice message={closeOrganization.errorMessage} />
          <Button
            label="Close and delete its data"
            variant="danger"
            isLoading={closeOrganization.isPending}
            isDisabled={closeOrganization.isDisabled || !isNameConfirmed}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Everyone on the team loses access at once, even in the middle of a game. Its venues, guests,
        attendance and history are deleted for good.
      </Text>
      <TextField
        label="Organization name"
        hint={`Type “${name}” to confirm.`}
        value={confirmationName}
        onChangeText={setConfirmationName}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
