import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { getTableSeats } from '@floorcall/domain/floor/selectors';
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
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import type { RouteProps } from '../../navigation/routes';
import type { Confirmation } from '../../stores/confirmationStore';
import { useFloorStore } from '../../stores/floorStore';

import { BreakTableRow } from './BreakTableRow';
import { useRunningTableSubject } from './useTable';

function getConfirmation(
  label: string,
  playerCount: number,
  shouldCheckOut: boolean,
): Confirmation {
  return {
    title: `${shouldCheckOut ? 'Check out' : 'Unseat'} ${formatCount(playerCount, 'player')}?`,
    message: shouldCheckOut
      ? `Their visits end, they leave every waitlist, and ${label} closes.`
      : `They stay checked in, and ${label} closes.`,
    confirmLabel: `Close ${label}`,
    isDestructive: true,
  };
}

function CloseTableOptions({ table, onClosed }: { table: Table; onClosed: () => void }): ReactNode {
  const confirm = useConfirm();
  const endGame = useCommand('endGame', { errorDisplay: 'inline' });
  const guestIds = useFloorStore(
    useShallow((floor) => getTableSeats(floor, table).map((seat) => seat.guestId)),
  );
  const refusal = checkTableClosing(table, guestIds.length);
  const isDisabled = endGame.isDisabled || endGame.isPending;
  const { id: tableId, venueId, label } = table;

  async function confirmEnding(shouldCheckOut: boolean): Promise<void> {
    if (!(await confirm(getConfirmation(label, guestIds.length, shouldCheckOut)))) return;
    if (!(await endGame.execute({ venueId, tableId, guestIds, shouldCheckOut }))) return;
    onClosed();
    showToast({ message: `${label} closed` });
  }

  function getRowProps({ shouldCheckOut }: { shouldCheckOut: boolean }): Partial<ListRowProps> {
    return {
      hasChevron: false,
      isDisabled,
      isLoading: endGame.pendingInput?.shouldCheckOut === shouldCheckOut,
      onPress: () => confirmEnding(shouldCheckOut),
    };
  }

  return (
    <Sheet title={`Close ${label}`} header={<Notice message={endGame.errorMessage} />}>
      <Notice tone="warning" message={refusal && getErrorMessage(refusal)} />
      <ListGroup>
        <BreakTableRow tableId={tableId} isDisabled={isDisabled} />
        <ListRow
          leading={<IconTile icon="person-remove-outline" />}
          title="Unseat everyone"
          subtitle="The game ends, and they stay in the room"
          {...getRowProps({ shouldCheckOut: false })}
        />
        <ListRow
          leading={<IconTile icon="log-out-outline" tone="danger" />}
          title="Check out everyone"
          subtitle="The game ends, and they go home"
          {...getRowProps({ shouldCheckOut: true })}
        />
      </ListGroup>
    </Sheet>
  );
}

/** Says why a table with players cannot close, and offers the ways to empty it. */
export function CloseTableSheet({ route, navigation }: RouteProps<'CloseTable'>): ReactNode {
  const table = useRunningTableSubject(route.params.tableId);
  return table && <CloseTableOptions table={table} onClosed={() => navigation.popTo('Home')} />;
}
