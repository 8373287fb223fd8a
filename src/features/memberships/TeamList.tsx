import type { TeamSections } from '@floorcall/domain/memberships/team';
import type { TeamInvite, TeamMember } from '@floorcall/domain/memberships/types';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ListGroupItem } from '../../components/ListGroup';
import { scrollStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useTheme';

import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';
import { useReissueInvite } from './useReissueInvite';

type TeamListItem =
  | { type: 'heading'; key: string; label: string }
  | {
      type: 'entry';
      key: string;
      entry: TeamInvite | TeamMember;
      index: number;
      itemCount: number;
    };

function createSectionItems(label: string, entries: (TeamInvite | TeamMember)[]): TeamListItem[] {
  if (entries.length === 0) return [];
  return [
    { type: 'heading', key: label, label: `${label} · ${entries.length}` },
    ...entries.map((entry, index) => ({
      type: 'entry' as const,
      key: entry.membershipId,
      entry,
      index,
      itemCount: entries.length,
    })),
  ];
}

interface TeamListProps {
  sections: TeamSections;
  header: ReactElement;
  footer: ReactElement | null;
  onRefresh: () => Promise<unknown>;
}

export function TeamList({ sections, header, footer, onRefresh }: TeamListProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const refresh = useAction(onRefresh);
  const reissue = useReissueInvite();

  async function resendInvite({ membershipId, email, role }: TeamInvite): Promise<void> {
    const inviteCode = await reissue.requestCode(membershipId);
    if (inviteCode)
      navigation.navigate('InviteCode', { inviteCode, email, role, isReissued: true });
  }

  function renderEntry(entry: TeamInvite | TeamMember): ReactNode {
    if ('userId' in entry) return <MemberRow member={entry} />;
    const resendProps = {
      isDisabled: reissue.isDisabled,
      isLoading: reissue.pendingInput?.membershipId === entry.membershipId,
      onPress: () => resendInvite(entry),
    };
    return <InviteRow invite={entry} resendProps={resendProps} />;
  }

  return (
    <View style={scrollStyles.view}>
      <FlashList
        data={[
          ...createSectionItems('Invited', sections.invites),
          ...createSectionItems('Floor', sections.floorStaff),
          ...createSectionItems('Dealers', sections.dealers),
        ]}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <View style={styles.heading}>
              <SectionLabel label={item.label} />
            </View>
          ) : (
            <ListGroupItem index={item.index} itemCount={item.itemCount}>
              {renderEntry(item.entry)}
            </ListGroupItem>
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => void refresh.execute()}
            tintColor={colors.textSecondary}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={scrollStyles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
