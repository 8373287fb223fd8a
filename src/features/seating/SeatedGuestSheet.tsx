import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat, getRequiredSeat, getSeatId } from '@floorcall/domain/seating/rules';
import { formatDuration } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useTable } from '../tables/useTable';

import { useSeatedGuestActions } from './useSeatedGuestActions';
import { useSeatedGuestSubject } from './useSeatedGuestSubject';

interface SeatedGuestActionsProps {
  guest: Guest;
  navigation: RouteProps<'SeatedGuest'>['navigation'];
}

function SeatedGuestActions({ guest, navigation }: SeatedGuestActionsProps): ReactNode {
  const guestId = guest.id;
  const guestSeat = getRequiredSeat(guest);
  const seat = useFloorStore((floor) => floor.seats.get(getSeatId(guestSeat)));
  const transferRequest = useFloorStore((floor) => floor.transferRequests.get(guestId));
  const requestedTable = useTable(transferRequest?.toTableId);
  const { runAction, pendingActionName, errorMessage, isDisabled } = useSeatedGuestActions(guest);
  const isOnBreak = seat?.state === 'onBreak';

  return (
    <Sheet
      title={getFullName(guest)}
      subtitle={
        <LiveText
          getText={(now) =>
            `${formatSeat(guestSeat)} · seated ${formatDuration(now - guestSeat.seatedAt)}`
          }
        />
      }
      footer={
        <>
          <Notice message={errorMessage} />
          <ButtonRow>
            <Button
              label="Unseat"
              variant="secondary"
              isLoading={pendingActionName === 'unseat'}
              isDisabled={isDisabled}
              onPress={() => runAction('unseat')}
            />
            <Button
              label="Check out"
              variant="danger"
              isLoading={pendingActionName === 'checkOut'}
              isDisabled={isDisabled}
              onPress={() => runAction('checkOut')}
            />
          </ButtonRow>
        </>
      }
    >
      <ListGroup>
        <ListRow
          leading={<IconTile icon="move" tone="success" />}
          title="Move or swap"
          subtitle="Pick a seat here or at another table"
          isDisabled={isDisabled}
          onPress={() => navigation.replace('PickSeat', { guestId, tableId: requestedTable?.id })}
        />
        <ListRow
          leading={<IconTile icon={isOnBreak ? 'return-down-back' : 'cafe'} tone="warning" />}
          title={isOnBreak ? 'Back from break' : 'Mark on break'}
          subtitle={
            isOnBreak ? (
              <LiveText getText={(now) => `Away for ${formatDuration(now - seat.since)}`} />
            ) : (
              'Holds the seat and starts a timer'
            )
          }
          hasChevron={false}
          isLoading={pendingActionName === 'startBreak' || pendingActionName === 'endBreak'}
          isDisabled={isDisabled}
          onPress={() => runAction(isOnBreak ? 'endBreak' : 'startBreak')}
        />
        <ListRow
          leading={<IconTile icon="swap-horizontal" tone="info" />}
          title="Table change"
          subtitle={
            transferRequest
              ? `Waiting for ${requestedTable?.label ?? 'any table'}`
              : 'Wait for a seat at another table'
          }
          isDisabled={isDisabled}
          onPress={() => navigation.replace('TransferRequest', { guestId })}
        />
        <ListRow
          leading={<IconTile icon="person-outline" />}
          title="Guest profile"
          subtitle={`Member #${guest.memberNo}`}
          onPress={() => navigation.replace('GuestProfile', { guestId })}
        />
      </ListGroup>
    </Sheet>
  );
}

export function SeatedGuestSheet({ route, navigation }: RouteProps<'SeatedGuest'>): ReactNode {
  const guest = useSeatedGuestSubject(route.params.guestId);
  return guest && <SeatedGuestActions guest={guest} navigation={navigation} />;
}
