import type { ReactNode } from 'react';

import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';

import { OrganizationForm } from './OrganizationForm';

export function CreateOrganizationScreen({
  navigation,
}: RouteProps<'CreateOrganization'>): ReactNode {
  const createOrganization = useCommand('createOrganization', { errorDisplay: 'inline' });
  return (
    <OrganizationForm
      title="New organization"
      introduction="An organization holds your venues and your staff. You’ll be its owner, and add its first venue next."
      submitLabel="Continue"
      command={createOrganization}
      saveName={(name) => createOrganization.execute({ name })}
      onSaved={({ organizationId }) => navigation.replace('VenueForm', { organizationId })}
    />
  );
}
