import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { getFullName } from '@floorcall/domain/guests/rules';
import { tableFieldsSchema } from '@floorcall/domain/tables/api';
import { formatGame } from '@floorcall/domain/tables/games';
import { suggestTableLabel } from '@floorcall/domain/tables/rules';
import { formatCount } from '@floorcall/domain/text/format';
import { getOtherEntryIds, suggestPlayerEntries } from '@floorcall/domain/waitlist/lists';
import { checkPlayerCount } from '@floorcall/domain/waitlist/rules';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet, useClose } from '../../components/Sheet';
import { Switch } from '../../components/Switch';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';
import { MaxSeatsRow, TableLabelField, type TableFields } from '../tables/TableFormFields';

import { EntryStatus } from './EntryStatus';
import { useListEntries } from './useWaitlists';

const DEFAULT_MAX_SEATS = 9;
const MAX_CANDIDATE_COUNT = 30;

export function StartGameSheet({ route: { params: game } }: RouteProps<'StartGame'>): ReactNode {
  const venueId = useVenue().id;
  const closeSheet = useClose();
  const startGame = useCommand('startGame', { errorDisplay: 'inline' });
  const tables = useFloorStore((floor) => floor.tables);
  const guests = useFloorStore((floor) => floor.guests);
  const candidates = useListEntries(game).slice(0, MAX_CANDIDATE_COUNT);
  const [chosenIds, setChosenIds] = useState(() =>
    suggestPlayerEntries(candidates, DEFAULT_MAX_SEATS).map((entry) => entry.id),
  );
  const [keepsOtherEntries, setKeepsOtherEntries] = useState(true);
  const form = useForm<TableFields>({
    resolver: yupResolver(tableFieldsSchema),
    defaultValues: {
      ...game,
      label: suggestTableLabel([...tables.values()]),
      maxSeats: DEFAULT_MAX_SEATS,
    },
  });
  const maxSeats = useWatch({ control: form.control, name: 'maxSeats' });

  const chosenEntries = candidates.filter((entry) => chosenIds.includes(entry.id));
  const otherEntryIds = getOtherEntryIds(chosenEntries, guests);
  const playerCount = formatCount(chosenEntries.length, 'player');
  const refusal = checkPlayerCount(chosenEntries.length, maxSeats);

  function toggleEntry(entryId: string): void {
    const otherIds = chosenIds.filter((id) => id !== entryId);
    setChosenIds(chosenIds.includes(entryId) ? otherIds : [...otherIds, entryId]);
  }

  const submitForm = form.handleSubmit(async (fields) => {
    const entryIds = chosenEntries.map((entry) => entry.id);
    const retainedEntryIds = keepsOtherEntries ? otherEntryIds : [];
    if (!(await startGame.execute({ venueId, ...fields, entryIds, retainedEntryIds }))) return;
    closeSheet();
    showToast({ message: `${fields.label} is open with ${playerCount}` });
  });

  return (
    <Sheet
      title={`Start ${formatGame(game)}`}
      subtitle="Opens a table and seats the names you confirm"
      footer={
        <>
          <Notice message={refusal ? getErrorMessage(refusal) : startGame.errorMessage} />
          <Button
            label={`Open table with ${playerCount}`}
            isLoading={startGame.isPending}
            isDisabled={startGame.isDisabled || refusal !== null || chosenEntries.length === 0}
            onPress={submitForm}
          />
        </>
      }
    >
      <TableLabelField control={form.control} />
      <ListGroup>
        <MaxSeatsRow control={form.control} />
        {otherEntryIds.length > 0 && (
          <ListRow
            title="Keep their other lists"
            subtitle={`${formatCount(otherEntryIds.length, 'spot')} for other games`}
            action={
              <Switch
                label="Keep their other lists"
                value={keepsOtherEntries}
                onChange={setKeepsOtherEntries}
              />
            }
          />
        )}
      </ListGroup>
      <SectionLabel label={`Players · ${chosenEntries.length} of ${maxSeats}`} />
      <ListGroup>
        {candidates.map((entry) => {
          const guest = guests.get(entry.guestId);
          const name = guest ? getFullName(guest) : 'Guest';
          return (
            <ListRow
              key={entry.id}
              title={name}
              subtitle={<EntryStatus entry={entry} guest={guest} />}
              leading={<Avatar name={name} />}
              isMultiSelect
              isSelected={chosenIds.includes(entry.id)}
              onPress={() => toggleEntry(entry.id)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
