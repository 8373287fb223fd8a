import type { Floor } from '@floorcall/domain/floor/types';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { formatCount } from '@floorcall/domain/text/format';
import { findEstimatedMinutes, formatEstimatedWait } from '@floorcall/domain/waitlist/estimates';
import { formatTableCount, type Waitlist } from '@floorcall/domain/waitlist/lists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';
import { selectSuggestions } from '../seating/suggestionSelectors';

import { useWaitEstimates } from './useWaitEstimates';

/** Names the seat when it is the only one and goes to this list. */
function selectEmptySeatsLabel(floor: Floor, list: Waitlist): string | null {
  if (list.emptySeatCount === 0) return null;
  const suggestion = selectSuggestions(floor).find(({ entryId }) =>
    list.entries.some((entry) => entry.id === entryId),
  );
  const table = suggestion && floor.tables.get(suggestion.tableId);
  return table && list.emptySeatCount === 1
    ? `${formatSeat({ tableLabel: table.label, seatNo: suggestion.seatNo })} is open`
    : `${formatCount(list.emptySeatCount, 'seat')} open`;
}

function useListHint(list: Waitlist): string | null {
  const { minEntriesToStartGame } = useVenue().settings;
  const minutes = findEstimatedMinutes(useWaitEstimates(), list);
  const missingCount = minEntriesToStartGame - list.entries.length;
  if (list.entries.length === 0) return null;
  if (list.tableCount > 0)
    return minutes ? `Estimated wait: ${formatEstimatedWait(minutes)}` : null;
  return missingCount > 0 ? `${formatCount(missingCount, 'more name')} to start a game` : null;
}

export function WaitlistHeading({ list }: { list: Waitlist }): ReactNode {
  const emptySeatsLabel = useFloorStore((floor) => selectEmptySeatsLabel(floor, list));
  const hint = useListHint(list);
  return (
    <View>
      <SectionLabel
        label={`${list.entries.length} waiting · ${formatTableCount(list)}`}
        trailing={emptySeatsLabel && <Badge label={emptySeatsLabel} tone="success" />}
      />
      {hint && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
