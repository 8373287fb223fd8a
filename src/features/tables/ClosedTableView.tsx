import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import { TableDiagram } from '../../components/table/TableDiagram';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useHasPermission } from '../../stores/sessionStore';

import { formatTableTitle } from './tableTitle';

export function ClosedTableView({ table }: { table: Table }): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useClose();
  const confirm = useConfirm();
  const canRemove = useHasPermission('manageVenue');
  const removeTable = useCommand('removeTable');
  const { id: tableId, venueId, label } = table;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${label}?`,
      message: 'It leaves the floor and the venue’s total. Its history stays in Insights.',
      confirmLabel: `Remove ${label}`,
      isDestructive: true,
    });
    if (!isConfirmed || !(await removeTable.execute({ venueId, tableId }))) return;
    closeScreen();
    showToast({ message: `${label} removed` });
  }

  return (
    <Screen
      header={<BackHeader title={formatTableTitle(table)} subtitle="Closed" />}
      footer={
        <ButtonRow>
          {canRemove && (
            <Button
              label="Remove table"
              variant="danger"
              onPress={confirmRemoval}
              {...removeTable.buttonProps}
            />
          )}
          <Button
            label="Reopen table"
            isDisabled={removeTable.isDisabled}
            onPress={() => navigation.navigate('TableForm', { tableId })}
          />
        </ButtonRow>
      }
    >
      <ScreenScrollView>
        <EmptyState
          picture={<TableDiagram label={label} maxSeats={table.maxSeats} width={210} isClosed />}
          title={`${label} is closed`}
          message={`It last ran ${formatGame(table)} with ${table.maxSeats} seats.`}
        />
      </ScreenScrollView>
    </Screen>
  );
}
