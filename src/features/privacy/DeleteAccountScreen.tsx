import type { OrganizationOption } from '@floorcall/domain/privacy/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Headers';
import { FetchedContent } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServerQuery } from '../../hooks/useFetch';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useOrganization } from '../../hooks/useOrganization';
import { getTeamDestination, useOpenDestination } from '../../navigation/venueDestination';

import { DeleteAccountForm } from './DeleteAccountForm';

function SoleOwnedOrganizationCard({
  organization,
}: {
  organization: OrganizationOption;
}): ReactNode {
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const isWritable = useIsWritable();
  const [venue] = useOrganization(organization.organizationId).venues;
  return (
    <Card>
      <Text variant="title">{organization.name}</Text>
      <Text color="textSecondary">
        To keep it running, make someone on its team an owner. Closing it deletes all of its data.
      </Text>
      {venue && (
        <Button
          label="Choose a new owner"
          accessibilityLabel={`Choose a new owner of ${organization.name}`}
          variant="secondary"
          onPress={() => openDestination(getTeamDestination(venue.id))}
        />
      )}
      <Button
        label="Close organization"
        accessibilityLabel={`Close ${organization.name}`}
        variant="danger"
        isDisabled={!isWritable}
        onPress={() => navigation.navigate('CloseOrganization', organization)}
      />
    </Card>
  );
}

/** A sole owner first sees the organizations that stand in the way. */
export function DeleteAccountScreen(): ReactNode {
  const result = useServerQuery('listSoleOwnedOrganizations', {});
  const header = <BackHeader title="Delete account" />;
  if (result.data?.organizations.length === 0) return <DeleteAccountForm header={header} />;
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <FetchedContent result={result} skeleton={<ListSkeleton rowCount={3} />}>
          {({ organizations }) => (
            <>
              <Notice
                tone="warning"
                title="You’re the only owner"
                message="An organization always needs one. Hand it over or close it, and then you can delete your account."
              />
              {organizations.map((organization) => (
                <SoleOwnedOrganizationCard
                  key={organization.organizationId}
                  organization={organization}
                />
              ))}
            </>
          )}
        </FetchedContent>
      </ScreenScrollView>
    </Screen>
  );
}
