import type { VenueCounters } from '@floorcall/domain/venues/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';

import { Text } from './Text';

function Counter({
  label,
  value,
  total,
}: {
  label: string;
  value: number;
  total?: number;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${total === undefined ? '' : ` of ${total}`}`}
      style={styles.counter}
    >
      <Text variant="title" numberOfLines={1}>
        {value}
        {total !== undefined && (
          <Text variant="bodyStrong" color="textSecondary">
            /{total}
          </Text>
        )}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function VenueCountersRow({
  counters,
  showsCapacity,
}: {
  counters: VenueCounters;
  showsCapacity?: boolean;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Counter label="Tables" value={counters.openTableCount} total={counters.tableCount} />
      <Counter
        label="Seated"
        value={counters.seatedCount}
        total={showsCapacity ? counters.seatCapacity : undefined}
      />
      <Counter label="Waiting" value={counters.waitingCount} />
      <Counter label="Dealers" value={counters.dealerCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  counter: { flexGrow: 1, flexShrink: 1 },
});
