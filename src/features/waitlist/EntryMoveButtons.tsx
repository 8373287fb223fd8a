import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useCommand } from '../../hooks/useCommand';
import { spacing } from '../../theme/layout';

import { useListEntries } from './useWaitlists';

type Move = 'top' | 'up' | 'down';

/** Reorders without dragging. */
export function EntryMoveButtons({ entry }: { entry: WaitlistEntry }): ReactNode {
  const entries = useListEntries(entry);
  const reorderEntry = useCommand('reorderWaitlistEntry', { errorDisplay: 'inline' });
  const [pressedMove, setPressedMove] = useState<Move | null>(null);
  const index = entries.findIndex(({ id }) => id === entry.id);
  const otherEntries = entries.filter(({ id }) => id !== entry.id);

  function getMoveProps(
    move: Move,
    toIndex: number,
  ): Pick<ButtonProps, 'isDisabled' | 'isLoading' | 'onPress'> {
    const isPossible = toIndex !== index && toIndex >= 0 && toIndex < entries.length;
    const previousEntryId = otherEntries[toIndex - 1]?.id ?? null;
    return {
      isDisabled: reorderEntry.isDisabled || !isPossible,
      isLoading: reorderEntry.isPending && pressedMove === move,
      onPress: () => {
        setPressedMove(move);
        return reorderEntry.execute({ venueId: entry.venueId, entryId: entry.id, previousEntryId });
      },
    };
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={`${index + 1} of ${entries.length}`}
          subtitle="Position"
          action={
            <View style={styles.buttons}>
              <Button
                label="Top"
                accessibilityLabel="Move to the top"
                variant="secondary"
                isCompact
                {...getMoveProps('top', 0)}
              />
              <IconButton label="Move up" icon="arrow-up" {...getMoveProps('up', index - 1)} />
              <IconButton
                label="Move down"
                icon="arrow-down"
                {...getMoveProps('down', index + 1)}
              />
            </View>
          }
        />
      </ListGroup>
      <Notice message={reorderEntry.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
