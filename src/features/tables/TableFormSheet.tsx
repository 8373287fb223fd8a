import { tableFieldsSchema } from '@floorcall/domain/tables/api';
import { MAX_SEATS, MIN_SEATS, suggestTableLabel } from '@floorcall/domain/tables/rules';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { InferType } from 'yup';

import { GameStakesFields } from './GameStakesFields';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { StepperRow } from '../../components/StepperRow';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

export function TableFormSheet(): ReactNode {
  const venue = useVenue();
  const closeSheet = useClose();
  const tables = useFloorStore((floor) => floor.tables);
  const openTable = useCommand('openTable', { errorDisplay: 'inline' });
  const form = useForm<InferType<typeof tableFieldsSchema>>({
    resolver: yupResolver(tableFieldsSchema),
    defaultValues: {
      label: suggestTableLabel([...tables.values()]),
      game: 'holdem',
      stakesLabel: '',
      maxSeats: 9,
    },
  });

  const submitForm = form.handleSubmit(async (fields) => {
    if (!(await openTable.execute({ venueId: venue.id, ...fields }))) return;
    closeSheet();
    showToast({ message: `${fields.label} is open` });
  });

  return (
    <Sheet
      title="Open a table"
      footer={
        <>
          <Notice message={openTable.errorMessage} />
          <Button label="Open table" onPress={submitForm} {...openTable.buttonProps} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label="Table label"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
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
        <Controller
          control={form.control}
          name="maxSeats"
          render={({ field }) => (
            <StepperRow
              title="Seats"
              min={MIN_SEATS}
              max={MAX_SEATS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
    </Sheet>
  );
}
