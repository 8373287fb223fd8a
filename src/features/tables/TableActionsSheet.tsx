import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';

import { BreakTableRow } from './BreakTableRow';
import { formatTableTitle } from './tableTitle';
import { useMainTable, useRunningTableSubject } from './useTable';

type Navigation = RouteProps<'TableActions'>['navigation'];

function TableActions({ table, navigation }: { table: Table; navigation: Navigation }): ReactNode {
  const closeSheet = useClose();
  const mainTable = useMainTable(table);
  const isBreaking = table.status === 'breaking';
  const changeStatus = useCommand(isBreaking ? 'resumeTable' : 'markTableBreaking', {
    errorDisplay: 'inline',
  });
  const { id: tableId, venueId, label } = table;
  const { isDisabled } = changeStatus;

  async function toggleBreaking(): Promise<void> {
    if (!(await changeStatus.execute({ venueId, tableId }))) return;
    closeSheet();
    showToast({ message: isBreaking ? `${label} takes players again` : `${label} is breaking` });
  }

  return (
    <Sheet
      title={formatTableTitle(table)}
      subtitle={`${formatGame(table)} · ${table.maxSeats} seats`}
    >
      <Notice message={changeStatus.errorMessage} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="create-outline" />}
          title="Edit table"
          subtitle="Label, game, stakes and seats"
          isDisabled={isDisabled}
          onPress={() => navigation.replace('TableForm', { tableId })}
        />
        <ListRow
          leading={<IconTile icon="git-merge-outline" tone="info" />}
          title="Must-move"
          subtitle={
            mainTable ? `Players move to ${mainTable.label}` : 'Feed a main game from this table'
          }
          onPress={() => navigation.replace('MainTable', { tableId })}
        />
        <ListRow
          leading={
            <IconTile
              icon={isBreaking ? 'play' : 'pause'}
              tone={isBreaking ? 'success' : 'warning'}
            />
          }
          title={isBreaking ? 'Resume table' : 'Mark as breaking'}
          subtitle={isBreaking ? 'Take new players again' : 'Play on, with no new players'}
          hasChevron={false}
          isLoading={changeStatus.isPending}
          isDisabled={isDisabled}
          onPress={toggleBreaking}
        />
        <BreakTableRow tableId={tableId} isDisabled={isDisabled} />
      </ListGroup>
    </Sheet>
  );
}

export function TableActionsSheet({ route, navigation }: RouteProps<'TableActions'>): ReactNode {
  const table = useRunningTableSubject(route.params.tableId);
  return table && <TableActions table={table} navigation={navigation} />;
}
