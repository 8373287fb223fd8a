import { ROLE_LABELS, ROLES, type Role } from '@floorcall/domain/memberships/types';
import type { ReactNode } from 'react';

import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';
import { Avatar } from '../src/components/Avatar';
import { ListGroup } from '../src/components/ListGroup';
import { ListRow } from '../src/components/ListRow';
import { SectionLabel } from '../src/components/SectionLabel';
import { useAction } from '../src/hooks/useAction';
import { useServices } from '../src/services/services';

export function TestLoginPicker(): ReactNode {
  const { auth } = useServices();
  const signIn = useAction((role: Role) =>
    auth.signInWithPassword(TEST_LOGINS[role].email, TEST_PASSWORD),
  );
  return (
    <>
      <SectionLabel label="Test logins" />
      <ListGroup>
        {ROLES.map((role) => (
          <ListRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={TEST_LOGINS[role].displayName}
            leading={<Avatar name={TEST_LOGINS[role].displayName} />}
            isLoading={signIn.pendingInput === role}
            onPress={() => signIn.execute(role)}
          />
        ))}
      </ListGroup>
    </>
  );
}
