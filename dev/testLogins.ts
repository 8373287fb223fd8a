import type { Role } from '@floorcall/domain/memberships/types';

export const TEST_PASSWORD = 'floorcall-dev';

export const TEST_LOGINS: Record<Role, { displayName: string; email: string }> = {
  owner: { displayName: 'Alex Moreau', email: 'alex@example.com' },
  manager: { displayName: 'Jordan Blake', email: 'jordan@example.com' },
  supervisor: { displayName: 'Maya Singh', email: 'maya@example.com' },
  dealer: { displayName: 'Dana Wolfe', email: 'dana@example.com' },
};
