import { checkRoleAssignable } from '@floorcall/domain/memberships/rules';
import { includesVenue } from '@floorcall/domain/memberships/team';
import type { Team, TeamMember } from '@floorcall/domain/memberships/types';
import { formatZonedTime } from '@floorcall/domain/time/calendar';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FetchedList } from '../../components/FetchedList';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useIsWritable } from '../../hooks/useIsWritable';
import type { RouteProps } from '../../navigation/routes';
import { useMembership, useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

import { AccessRows } from './AccessRows';
import { MemberActions } from './MemberActions';
import { useDutyState } from './useDutyState';
import { useOrganizationName, useTeam } from './useTeam';

function MemberProfile({ member }: { member: TeamMember }): ReactNode {
  const { timeZone } = useVenue();
  return (
    <View style={styles.profile}>
      <Avatar name={member.displayName} size={64} />
      <View accessible style={styles.profileTexts}>
        <Text variant="title">{member.displayName}</Text>
        <Text color="textSecondary">{member.email}</Text>
        <Text variant="caption" color="textSecondary">
          Joined {formatZonedTime(member.createdAt, timeZone, 'MMM d, yyyy')}
        </Text>
      </View>
    </View>
  );
}

function DutySection({ dealer }: { dealer: TeamMember }): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsWritable();
  const isInVenue = includesVenue(dealer, useVenue().id);
  const { description, badge, tableLabel } = useDutyState(dealer);
  const offDutyHint = isInVenue ? 'You can assign a table once they clock on here' : undefined;
  return (
    <>
      <SectionLabel label="Duty" />
      <ListGroup>
        <ListRow
          title={tableLabel ? `Dealing ${tableLabel}` : (badge?.label ?? description)}
          subtitle={badge ? description : offDutyHint}
          leading={<IconTile icon="time-outline" tone={badge?.tone} />}
          action={
            badge && (
              <Button
                label={tableLabel ? 'Move' : 'Assign'}
                accessibilityLabel={tableLabel ? 'Move to another table' : 'Assign a table'}
                variant={tableLabel ? 'secondary' : 'primary'}
                isCompact
                isDisabled={!isWritable}
                onPress={() => navigation.navigate('AssignTable', { dealerUserId: dealer.userId })}
              />
            )
          }
        />
      </ListGroup>
    </>
  );
}

export function MemberScreen({ navigation, route }: RouteProps<'Member'>): ReactNode {
  const { membershipId } = route.params;
  const actor = useMembership();
  const teamResult = useTeam();

  function renderMember({ members }: Team): ReactNode {
    const member = members.find((entry) => entry.membershipId === membershipId);
    if (!member) {
      return (
        <EmptyState
          picture="person-remove-outline"
          tone="textSecondary"
          title="No longer on your team"
          message="Their access was removed. You can invite them again."
          action={{
            label: 'Back to the team',
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      );
    }
    const isManageable = checkRoleAssignable(actor, member.role) === null;
    const isLastOwner =
      member.role === 'owner' && members.filter(({ role }) => role === 'owner').length === 1;
    const isEditable = isManageable && !isLastOwner;
    const lockReason = isManageable
      ? 'You’re the only owner. To step down or leave, make someone else an owner from their page.'
      : 'Only an owner can change the access of owners and managers.';
    return (
      <ScreenScrollView>
        <MemberProfile member={member} />
        {member.role === 'dealer' && <DutySection dealer={member} />}
        <SectionLabel label="Access" />
        <AccessRows
          entry={member}
          onPress={
            isEditable ? () => navigation.navigate('MemberAccess', { membershipId }) : undefined
          }
        />
        {isEditable ? (
          <MemberActions member={member} />
        ) : (
          <Notice tone="textSecondary" icon="lock-closed" message={lockReason} />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <Screen header={<BackHeader title="Team member" subtitle={useOrganizationName()} />}>
      <FetchedList result={teamResult}>{renderMember}</FetchedList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  profileTexts: { flex: 1, gap: 2 },
});
