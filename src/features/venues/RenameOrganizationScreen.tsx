import type { ReactNode } from 'react';

import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';

import { OrganizationForm } from './OrganizationForm';

export function RenameOrganizationScreen({ route }: RouteProps<'RenameOrganization'>): ReactNode {
  const { organizationId, name: initialName } = route.params;
  const closeScreen = useClose();
  const renameOrganization = useCommand('renameOrganization', { errorDisplay: 'inline' });

  function reportSuccess(): void {
    closeScreen();
    showToast({ message: 'Organization renamed' });
  }

  return (
    <OrganizationForm
      title="Rename organization"
      introduction="Your staff see this name above their venues and in new invites. Venues keep their own names."
      initialName={initialName}
      submitLabel="Save name"
      command={renameOrganization}
      saveName={(name) => renameOrganization.execute({ organizationId, name })}
      onSaved={reportSuccess}
    />
  );
}
