import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListEntries } from './useWaitlists';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useCommand } from '../../hooks/useCommand';
import { spacing } from '../../theme/layout';

/** Reorders without dragging. */
export function EntryMoveButtons({ entry }: { entry: WaitlistEntry }): ReactNode {
  const entries = useListEntries(entry);
  const reorderEntry = useCommand('reorderWaitlistEntry', { errorDisplay: 'inline' });
  const [pressedLabel, setPressedLabel] = useState<string | null>(null);
  const index = entries.findIndex(({ id }) => id === entry.id);
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  const moves = [
    { label: 'Move to the top', icon: 'push-outline', toIndex: 0 },
    { label: 'Move up', icon: 'arrow-up', toIndex: Math.max(0, index - 1) },
    { label: 'Move down', icon: 'arrow-down', toIndex: Math.min(otherEntries.length, index + 1) },
  ] as const;

  function moveToIndex(label: string, toIndex: number): Promise<unknown> {
    setPressedLabel(label);
    const previousEntryId = otherEntries[toIndex - 1]?.id ?? null;
    return reorderEntry.execute({ venueId: entry.venueId, entryId: entry.id, previousEntryId });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={`Number ${index + 1} of ${entries.length}`}
          action={
            <View style={styles.buttons}>
              {moves.map(({ label, icon, toIndex }) => (
                <IconButton
                  key={label}
                  label={label}
                  icon={icon}
                  isDisabled={reorderEntry.isDisabled || toIndex === index}
                  isLoading={reorderEntry.isPending && pressedLabel === label}
                  onPress={() => moveToIndex(label, toIndex)}
                />
              ))}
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
