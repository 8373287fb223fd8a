import { getTeamSections, type TeamSections } from '@floorcall/domain/memberships/team';
import type { Team } from '@floorcall/domain/memberships/types';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FetchedList } from '../../components/FetchedList';
import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { RefetchErrorNotice } from '../../components/RefetchErrorNotice';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

import { TeamList } from './TeamList';
import { setShowsAllVenues, useShowsAllVenues } from './teamScopeStore';
import { useManagedVenues, useTeam } from './useTeam';

function countEntries({ invites, floorStaff, dealers }: TeamSections): number {
  return invites.length + floorStaff.length + dealers.length;
}

export function TeamView({ switcher }: { switcher: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const venue = useVenue();
  const teamResult = useTeam();
  const hasSeveralVenues = useManagedVenues().length > 1;
  const [searchText, setSearchText] = useState('');
  const showsAllVenues = useShowsAllVenues(venue.id);
  const inviteAction = {
    label: 'Invite someone',
    icon: 'person-add',
    isDisabled: !useIsWritable(),
    onPress: () => navigation.navigate('InviteForm'),
  } as const;

  function renderNoMatches(totalCount: number): ReactElement {
    const widenAction = {
      label: 'Search all venues',
      variant: 'secondary',
      onPress: () => setShowsAllVenues(venue.id, true),
    } as const;
    return (
      <EmptyState
        picture="search-outline"
        tone="textSecondary"
        title={totalCount > 0 ? 'Nobody matches at this venue' : 'Nobody matches'}
        message={
          totalCount > 0
            ? 'Someone at another of your venues does.'
            : 'Try part of a name, email or role.'
        }
        action={totalCount > 0 ? widenAction : undefined}
      />
    );
  }

  function renderFooter(entryCount: number, totalCount: number): ReactElement | null {
    if (searchText.trim() !== '') return entryCount === 0 ? renderNoMatches(totalCount) : null;
    if (entryCount > 1) return null;
    const hasStaffElsewhere = totalCount > entryCount;
    return (
      <EmptyState
        picture="people-outline"
        title={hasStaffElsewhere ? 'It’s just you at this venue' : 'It’s just you so far'}
        message="Invite your floor staff and dealers. Each gets a code to join from their own phone."
        action={{ ...inviteAction, label: 'Invite your team' }}
      />
    );
  }

  function renderTeam(team: Team): ReactNode {
    const venueSections = getTeamSections(team, { searchText, venueId: venue.id });
    const allSections = getTeamSections(team, { searchText, venueId: null });
    const sections = showsAllVenues ? allSections : venueSections;
    return (
      <TeamList
        sections={sections}
        onRefresh={teamResult.refetch}
        footer={renderFooter(countEntries(sections), countEntries(allSections))}
        header={
          <View style={styles.filters}>
            <RefetchErrorNotice error={teamResult.error} />
            <SearchField label="Search the team" value={searchText} onChange={setSearchText} />
            {hasSeveralVenues && (
              <ChipRow>
                <Chip
                  label={`This venue · ${countEntries(venueSections)}`}
                  isSelected={!showsAllVenues}
                  onPress={() => setShowsAllVenues(venue.id, false)}
                />
                <Chip
                  label={`All venues · ${countEntries(allSections)}`}
                  isSelected={showsAllVenues}
                  onPress={() => setShowsAllVenues(venue.id, true)}
                />
              </ChipRow>
            )}
          </View>
        }
      />
    );
  }

  return (
    <Screen
      header={
        <VenueHeader title="Manage" actions={<IconButton variant="primary" {...inviteAction} />} />
      }
    >
      {switcher}
      <FetchedList result={teamResult}>{renderTeam}</FetchedList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
});
