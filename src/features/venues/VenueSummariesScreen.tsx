import { hasPermission } from '@floorcall/domain/memberships/permissions';
import { ROLE_LABELS } from '@floorcall/domain/memberships/types';
import { formatCount } from '@floorcall/domain/text/format';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { HomeHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useAccess } from '../../stores/sessionStore';

import { OrganizationSection } from './OrganizationSection';

/** Only for the owner of exactly one organization. With several, each section has its own way. */
function AddVenueButton(): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsWritable();
  const { memberships, venues } = useAccess();
  const [ownership, ...otherOwnerships] = memberships.filter(({ role }) =>
    hasPermission(role, 'ownOrganization'),
  );
  if (!ownership || otherOwnerships.length > 0) return null;

  const { organizationId } = ownership;
  return (
    venues.some((venue) => venue.organizationId === organizationId) && (
      <IconButton
        icon="add"
        label="Add a venue"
        variant="primary"
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('VenueForm', { organizationId })}
      />
    )
  );
}

export function VenueSummariesScreen(): ReactNode {
  const { memberships, organizations } = useAccess();
  const hasSeveralOrganizations = organizations.length > 1;
  const scopeName = hasSeveralOrganizations
    ? formatCount(organizations.length, 'organization')
    : (organizations[0]?.name ?? '');

  return (
    <Screen
      header={<HomeHeader title="Venues" scopeName={scopeName} actions={<AddVenueButton />} />}
    >
      <ScreenScrollView>
        {organizations.map(({ id, name }) => {
          const membership = memberships.find(({ organizationId }) => organizationId === id);
          if (!membership) return null;
          return (
            <Fragment key={id}>
              {hasSeveralOrganizations && (
                <SectionLabel
                  label={name}
                  trailing={<Badge label={ROLE_LABELS[membership.role]} />}
                />
              )}
              <OrganizationSection membership={membership} />
            </Fragment>
          );
        })}
      </ScreenScrollView>
    </Screen>
  );
}
