import { formatGame } from '@floorcall/domain/tables/games';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, useClose } from '../../components/Sheet';
import { useIsWritable } from '../../hooks/useIsWritable';

import { useRetainedEntriesStore } from './retainedEntriesStore';

/** The question that `useSeatGuest` asks. Closing it without an answer seats nobody. */
export function RetainedEntriesSheet(): ReactNode {
  const closeSheet = useClose();
  const isWritable = useIsWritable();
  const [question] = useState(() => useRetainedEntriesStore.getState().question);
  const [retainedEntryIds, setRetainedEntryIds] = useState(
    () => question?.entries.map((entry) => entry.entryId) ?? [],
  );
  useEffect(() => () => question?.resolve(null), [question]);
  if (!question) return null;

  function toggleEntry(entryId: string): void {
    setRetainedEntryIds((entryIds) =>
      entryIds.includes(entryId) ? entryIds.filter((id) => id !== entryId) : [...entryIds, entryId],
    );
  }

  function submitAnswer(): void {
    question?.resolve(retainedEntryIds);
    closeSheet();
  }

  const { firstName } = question.guest;
  return (
    <Sheet
      title={`Keep ${firstName} on other lists?`}
      subtitle="They can wait for another game while they play"
      footer={
        <Button label={`Seat ${firstName}`} isDisabled={!isWritable} onPress={submitAnswer} />
      }
    >
      <ListGroup>
        {question.entries.map((entry) => {
          const isRetained = retainedEntryIds.includes(entry.entryId);
          return (
            <ListRow
              key={entry.entryId}
              leading={<IconTile icon="list" tone={isRetained ? 'info' : 'textSecondary'} />}
              title={formatGame(entry)}
              subtitle={isRetained ? 'Keeps their position' : 'Leaves this list'}
              isMultiSelect
              isSelected={isRetained}
              onPress={() => toggleEntry(entry.entryId)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
