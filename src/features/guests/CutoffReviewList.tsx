import type { Guest } from '@floorcall/domain/guests/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/PagedList';
import { spacing } from '../../theme/layout';

import { CutoffReviewButtons } from './CutoffReviewButtons';
import { CutoffReviewCard } from './CutoffReviewCard';
import { GuestRow } from './GuestRow';
import { useFloorGuests } from './useFloorGuests';

function ReviewRow({ guest, hasButtons }: { guest: Guest; hasButtons: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <GuestRow
        guest={guest}
        onPress={() => navigation.navigate('GuestProfile', { guestId: guest.id })}
      />
      {hasButtons && (
        <View style={styles.buttons}>
          <CutoffReviewButtons key={guest.id} guests={[guest]} />
        </View>
      )}
    </>
  );
}

export function CutoffReviewList({ query }: { query: string }): ReactNode {
  const guests = useFloorGuests((guest) => guest.needsCutoffReview, query);
  return (
    <GroupedList
      items={guests}
      getKey={(guest) => guest.id}
      renderRow={(guest) => <ReviewRow guest={guest} hasButtons={guests.length > 1} />}
      header={guests.length > 0 && <CutoffReviewCard guests={guests} />}
      emptyState={
        <EmptyState
          picture="checkmark-done-outline"
          title={query ? 'No flagged guest matches' : 'Nothing to review'}
          message="Guests who are still seated or listed when check-ins close at 6:00 AM appear here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { paddingBottom: spacing.md },
});
