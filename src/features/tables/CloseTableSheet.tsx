import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { getTableGuests } from '@floorcall/domain/floor/selectors';
import { checkTableClosing } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { formatCount } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import type { Confirmation } from '../../stores/confirmationStore';
import { useFloorStore } from '../../stores/floorStore';

import { useRunningTableSubject } from './useTable';

type DepartureCommandName = 'unseatGuest' | 'checkOutGuest';

function getConfirmation(
  commandName: DepartureCommandName,
  { label }: Table,
  playerCount: number,
): Confirmation {
  const players = formatCount(playerCount, 'player');
  const isCheckOut = commandName === 'checkOutGuest';
  return {
    title: `${isCheckOut ? 'Check out' : 'Unseat'} ${players}?`,
    message: isCheckOut
      ? `Their visits end, they leave every waitlist, and ${label} closes.`
      : `They stay checked in, and ${label} closes.`,
    confirmLabel: `Close ${label}`,
    isDestructive: true,
  };
}

interface CloseTableOptionsProps extends Pick<RouteProps<'CloseTable'>, 'navigation'> {
  table: Table;
}

function CloseTableOptions({ table, navigation }: CloseTableOptionsProps): ReactNode {
  const { api } = useServices();
  const confirm = useConfirm();
  const closeTable = useCommand('closeTable', { errorDisplay: 'inline' });
  const guests = useFloorStore(useShallow((floor) => getTableGuests(floor, table)));
  const refusal = checkTableClosing(table, guests.length);
  const { id: tableId, venueId, label } = table;

  async function emptyAndCloseTable(commandName: DepartureCommandName): Promise<void> {
    closeTable.clearError();
    for (const { id: guestId } of guests) {
      // A colleague may have moved the guest to another table in the meantime.
      const seat = useFloorStore.getState().guests.get(guestId)?.seat;
      if (seat?.tableId === tableId) await api.executeCommand(commandName, { venueId, guestId });
    }
    if (!(await closeTable.execute({ venueId, tableId }))) return;
    navigation.popTo('Home');
    showToast({ message: `${label} closed` });
  }

  const endGame = useAction(emptyAndCloseTable, { errorDisplay: 'inline' });
  const isDisabled = closeTable.isDisabled || endGame.isPending;

  function getRowProps(commandName: DepartureCommandName): Partial<ListRowProps> {
    return {
      hasChevron: false,
      isDisabled,
      isLoading: endGame.pendingInput === commandName,
      onPress: async () => {
        if (await confirm(getConfirmation(commandName, table, guests.length)))
          await endGame.execute(commandName);
      },
    };
  }

  return (
    <Sheet
      title={`Close ${label}`}
      header={<Notice message={endGame.errorMessage ?? closeTable.errorMessage} />}
    >
      <Notice tone="warning" message={refusal && getErrorMessage(refusal)} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="shuffle" tone="danger" />}
          title="Break table"
          subtitle="Draw players for open seats, then close"
          isDisabled={isDisabled}
          onPress={() => navigation.replace('BreakTable', { tableId })}
        />
        <ListRow
          leading={<IconTile icon="person-remove-outline" />}
          title="Unseat everyone"
          subtitle="The game ends, and they stay in the room"
          {...getRowProps('unseatGuest')}
        />
        <ListRow
          leading={<IconTile icon="log-out-outline" tone="danger" />}
          title="Check out everyone"
          subtitle="The game ends, and they go home"
          {...getRowProps('checkOutGuest')}
        />
      </ListGroup>
    </Sheet>
  );
}

/** Says why a table with players cannot close, and offers the ways to empty it. */
export function CloseTableSheet({ route, navigation }: RouteProps<'CloseTable'>): ReactNode {
  const table = useRunningTableSubject(route.params.tableId);
  return table && <CloseTableOptions table={table} navigation={navigation} />;
}
