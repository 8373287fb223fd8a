import {
  formatAcknowledgement,
  formatRequestTitle,
  holdsRequestSeat,
} from '@floorcall/domain/floorRequests/rules';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';
import type { Guest } from '@floorcall/domain/guests/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';
import { useIdentity } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';
import { useUndoUnseating } from '../seating/useUndoUnseating';

/** Unseats the player whom the request names and resolves it. Absent once that player has left the seat. */
function FreeSeatButton({ request }: { request: FloorRequest }): ReactNode {
  const { id: requestId, venueId, guestId, seatNo, tableLabel } = request;
  const guest = useFloorStore((floor) => (guestId ? floor.guests.get(guestId) : undefined));
  const resolveRequest = useCommand('resolveFloorRequest');
  const undoUnseating = useUndoUnseating();

  async function freeSeat(seatedGuest: Guest): Promise<void> {
    if (!(await resolveRequest.execute({ venueId, requestId, shouldFreeSeat: true }))) return;
    showToast({
      message: `${tableLabel} seat ${seatNo} is open`,
      action: { label: 'Undo', onPress: () => undoUnseating(seatedGuest) },
    });
  }

  if (!holdsRequestSeat(guest, request)) return null;
  return (
    <Button
      label={`Free seat ${seatNo} · ${guest.firstName}`}
      icon="exit-outline"
      variant="secondary"
      isCompact
      onPress={() => freeSeat(guest)}
      {...resolveRequest.buttonProps}
    />
  );
}

/** For a break request. Absent once the dealer has left the table. */
function RelieveDealerButton({
  request: { tableId, raisedBy },
}: {
  request: FloorRequest;
}): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsWritable();
  const isAtTable = useFloorStore((floor) => floor.tables.get(tableId)?.dealerUserId === raisedBy);
  if (!isAtTable) return null;
  return (
    <Button
      label="Send another dealer"
      icon="swap-horizontal"
      variant="secondary"
      isCompact
      isDisabled={!isWritable}
      onPress={() => navigation.navigate('AssignDealer', { tableId })}
    />
  );
}

export function RequestActions({ request }: { request: FloorRequest }): ReactNode {
  const { userId } = useIdentity();
  const acknowledgeRequest = useCommand('acknowledgeFloorRequest');
  const resolveRequest = useCommand('resolveFloorRequest');
  const input = { venueId: request.venueId, requestId: request.id };
  const title = formatRequestTitle(request);
  const isOpen = request.status === 'open';

  async function sendResolution(): Promise<void> {
    if (await resolveRequest.execute(input)) showToast({ message: `${title} resolved` });
  }

  const resolveButton = (
    <Button
      label="Resolve"
      accessibilityLabel={`Resolve ${title}`}
      variant={isOpen ? 'secondary' : 'primary'}
      isCompact
      onPress={sendResolution}
      {...resolveRequest.buttonProps}
    />
  );
  return (
    <View style={styles.actions}>
      {isOpen ? (
        <ButtonRow>
          <Button
            label="Acknowledge"
            accessibilityLabel={`Acknowledge ${title}`}
            isCompact
            style={styles.acknowledgeButton}
            onPress={() => acknowledgeRequest.execute(input)}
            {...acknowledgeRequest.buttonProps}
          />
          {resolveButton}
        </ButtonRow>
      ) : (
        <View style={styles.acknowledgement}>
          <Icon name="checkmark-circle" size={16} color="success" />
          <Text variant="caption" color="textSecondary" style={styles.acknowledgementText}>
            {request.acknowledgedBy === userId
              ? 'You’re on the way'
              : formatAcknowledgement(request)}
          </Text>
          {resolveButton}
        </View>
      )}
      {request.type === 'playerChange' && <FreeSeatButton request={request} />}
      {request.type === 'break' && <RelieveDealerButton request={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  // The label is one long word, which must fit half of a small phone's card.
  acknowledgeButton: { paddingHorizontal: 0 },
  acknowledgement: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  acknowledgementText: { flex: 1 },
});
