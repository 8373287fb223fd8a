import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getPlayerName } from '@floorcall/domain/seatRequests/rules';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { preventBreaksInParts } from '@floorcall/domain/text/lineBreaks';
import { formatDuration } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { createVenueQuery } from '../../services/database';
import { spacing } from '../../theme/layout';

import { useAcceptRequest } from './useAcceptRequest';

/** Null for a player whom staff have not linked to a guest, and undefined while that is unknown. */
function useLinkedGuest({ venueId, playerAppUserId }: SeatRequest): Guest | null | undefined {
  const { status, documents } = useLiveQuery(
    createVenueQuery(venueId, 'guests', { filters: [['playerAppUserId', '==', playerAppUserId]] }),
  );
  const [guest] = documents.values();
  return guest ?? (status === 'live' ? null : undefined);
}

export function SeatRequestCard({ request }: { request: SeatRequest }): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const guest = useLinkedGuest(request);
  const acceptRequest = useAcceptRequest(request);
  const declineRequest = useCommand('declineSeatRequest', { errorDisplay: 'inline' });
  const name = guest ? getFullName(guest) : getPlayerName(request);

  async function acceptOrLink(): Promise<void> {
    if (guest) await acceptRequest.execute(guest.id, name);
    else navigation.navigate('LinkPlayer', { requestId: request.id });
  }

  async function confirmAndDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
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
            getText={(now) =>
              `${formatGame(request)} · ${preventBreaksInParts(formatDuration(now - request.createdAt))}`
            }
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
      <Notice message={acceptRequest.errorMessage ?? declineRequest.errorMessage} />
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
          isDisabled={acceptRequest.isDisabled || guest === undefined}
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
