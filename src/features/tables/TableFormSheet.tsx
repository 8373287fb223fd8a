import { getSortedTables } from '@floorcall/domain/floor/selectors';
import { tableFieldsSchema } from '@floorcall/domain/tables/api';
import { getRecentGames } from '@floorcall/domain/tables/games';
import { getLabelKey, isTableRunning, suggestTableLabel } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { GameStakesFields } from './GameStakesFields';
import { MaxSeatsRow, TableLabelField, type TableFields } from './TableFormFields';

function getTableFields({ label, game, stakesLabel, maxSeats }: Table): TableFields {
  return { label, game, stakesLabel, maxSeats };
}

/** The first free label, with the last game of the closed table that has it, or else the venue's latest game. */
function suggestTableFields(): TableFields {
  const tables = getSortedTables(useFloorStore.getState());
  const label = suggestTableLabel(tables);
  const closedTable = tables.find(({ labelKey }) => labelKey === getLabelKey(label));
  if (closedTable) return getTableFields(closedTable);
  return { label, game: 'holdem', stakesLabel: '', ...getRecentGames(tables)[0], maxSeats: 9 };
}

function getTitle(table: Table | undefined): string {
  if (!table) return 'Open a table';
  return `${isTableRunning(table) ? 'Edit' : 'Reopen'} ${table.label}`;
}

export function TableFormSheet({ route }: RouteProps<'TableForm'>): ReactNode {
  const venueId = useVenue().id;
  const closeSheet = useClose();
  // Read once, so that reopening the table does not turn the sheet into its editor.
  const [table] = useState(() => {
    const tableId = route.params?.tableId;
    return tableId ? useFloorStore.getState().tables.get(tableId) : undefined;
  });
  const isEditing = table !== undefined && isTableRunning(table);
  const openTable = useCommand('openTable', { errorDisplay: 'inline' });
  const updateTable = useCommand('updateTable', { errorDisplay: 'inline' });
  const { errorMessage, buttonProps } = isEditing ? updateTable : openTable;
  const form = useForm<TableFields>({
    resolver: yupResolver(tableFieldsSchema),
    defaultValues: table ? getTableFields(table) : suggestTableFields(),
  });

  const submitForm = form.handleSubmit(async (fields) => {
    const result = isEditing
      ? await updateTable.execute({ venueId, tableId: table.id, ...fields })
      : await openTable.execute({ venueId, ...fields });
    if (!result) return;
    closeSheet();
    showToast({ message: isEditing ? `${fields.label} saved` : `${fields.label} is open` });
  });

  return (
    <Sheet
      title={getTitle(table)}
      footer={
        <>
          <Notice message={errorMessage} />
          <Button
            label={isEditing ? 'Save changes' : 'Open table'}
            onPress={submitForm}
            {...buttonProps}
          />
        </>
      }
    >
      {(!table || isEditing) && <TableLabelField control={form.control} />}
      <Controller
        control={form.control}
        name="game"
        render={({ field: gameField }) => (
          <Controller
            control={form.control}
            name="stakesLabel"
            render={({ field, fieldState }) => (
              <GameStakesFields
                value={{ game: gameField.value, stakesLabel: field.value }}
                errorMessage={fieldState.error?.message}
                onChange={({ game, stakesLabel }) => {
                  gameField.onChange(game);
                  field.onChange(stakesLabel);
                }}
              />
            )}
          />
        )}
      />
      <ListGroup>
        <MaxSeatsRow control={form.control} />
      </ListGroup>
    </Sheet>
  );
}
