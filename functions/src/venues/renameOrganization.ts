import type { OrganizationCommand } from '../pipeline/definitions';

export const renameOrganization: OrganizationCommand<'renameOrganization'> = {
  permission: 'ownOrganization',
  execute({ rootRefs, writes }, { organizationId, name }) {
    writes.update(rootRefs.organizations.doc(organizationId), { name });
    return { activity: null };
  },
};
