import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getPlayerName } from '@floorcall/domain/seatRequests/rules';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { formatDuration } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAcceptRequest } from './useAcceptRequest';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useFetch } from '../../hooks/useFetch';
import { createVenueQuery } from '../../services/database';
import { useServices } from '../../services/services';
import { spacing } from '../../theme/layout';

/** `data` is null for a player whom staff have not linked to a guest. */
function useLinkedGuest({ venueId, playerAppUserId }: SeatRequest): UseQueryResult<Guest | null> {
  const { database } = useServices();
  const query = createVenueQuery(venueId, 'guests', {
    filters: [['playerAppUserId', '==', playerAppUserId]],
    limit: 1,
  });
  return useFetch(['linkedGuest', query], async () => (await database.fetch(query))[0] ?? null);
}

export function SeatRequestCard({ request }: { request: SeatRequest }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const linkedGuest = useLinkedGuest(request);
  const acceptRequest = useAcceptRequest(request);
  const declineRequest = useCommand('declineSeatRequest', { errorDisplay: 'inline' });
  const guest = linkedGuest.data;
  const name = guest ? getFullName(guest) : getPlayerName(request);
  const loadErrorMessage = linkedGuest.error && getErrorMessage(linkedGuest.error);

  async function acceptOrLink(): Promise<void> {
    const currentGuest = guest ?? (await linkedGuest.refetch()).data;
    if (currentGuest) await acceptRequest.execute(currentGuest.id, getFullName(currentGuest));
    else if (currentGuest === null) navigation.navigate('LinkPlayer', { requestId: request.id });
  }

  async function confirmAndDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Decline this request?',
      message: `${name} is told that the request for ${formatGame(request)} was declined.`,
      confirmLabel: 'Decline request',
      isDestructive: true,
    });
    const input = { venueId: request.venueId, requestId: request.id };
    if (isConfirmed && (await declineRequest.execute(input))) {
      showToast({ message: 'Request declined' });
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={
          <LiveText
            getText={(now) => `${formatGame(request)} · ${formatDuration(now - request.createdAt)}`}
          />
        }
        leading={<Avatar name={name} />}
        trailing={
          guest !== undefined &&
          (guest ? (
            <Badge label={`#${guest.memberNo}`} />
          ) : (
            <Badge label="New player" tone="info" />
          ))
        }
      />
      <Notice
        message={acceptRequest.errorMessage ?? declineRequest.errorMessage ?? loadErrorMessage}
      />
      <ButtonRow>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          variant="secondary"
          isCompact
          onPress={confirmAndDecline}
          {...declineRequest.buttonProps}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${name}`}
          isCompact
          isDisabled={acceptRequest.isDisabled}
          isLoading={acceptRequest.pendingGuestId !== undefined}
          onPress={acceptOrLink}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
});
