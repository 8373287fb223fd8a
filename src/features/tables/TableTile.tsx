import {
  getAssignmentProgress,
  getDealerName,
  getGivenName,
} from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import {
  findDealerShift,
  findTableRequest,
  getTableSeats,
} from '@floorcall/domain/floor/selectors';
import { formatGame } from '@floorcall/domain/tables/games';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { formatDuration } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TableDiagram } from '../../components/table/TableDiagram';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

import { describeRequestStatus, describeTableStatus } from './tableStatus';
import { useIsNarrow } from './useIsNarrow';
import { useMainTable } from './useTable';

function DealerLine({ shift }: { shift: DealerShift }): ReactNode {
  const { settings } = useVenue();
  const elapsedText = useNow((now) => formatDuration(now - shift.since));
  const isOverdue = useNow((now) => getAssignmentProgress(shift.since, now, settings).isOverdue);
  return (
    <View style={styles.dealerLine}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.dealerName}>
        {getGivenName(getDealerName(shift))}
      </Text>
      <Text
        variant={isOverdue ? 'captionStrong' : 'caption'}
        color={isOverdue ? 'warning' : 'textSecondary'}
        style={styles.elapsedTime}
      >
        · {elapsedText}
      </Text>
      {isOverdue && <Icon name="alarm-outline" size={14} color="warning" />}
    </View>
  );
}

/** It selects only its own table's documents, so that one seat change renders one tile. */
export const TableTile = memo(function TableTile({ table }: { table: Table }): ReactNode {
  const navigation = useNavigation();
  const seats = useFloorStore(useShallow((floor) => getTableSeats(floor, table)));
  const shift = useFloorStore((floor) => findDealerShift(floor, table.dealerUserId));
  const request = useFloorStore((floor) => findTableRequest(floor, table.id));
  const isNarrow = useIsNarrow();
  const mainTable = useMainTable(table);
  const isRunning = isTableRunning(table);
  const status = request
    ? describeRequestStatus(request)
    : describeTableStatus(table, seats.length);
  const mustMoveText = mainTable && `Must-move to ${mainTable.label}`;
  const spokenParts = [
    `Table ${table.label}`,
    formatGame(table),
    isRunning && `${seats.length} of ${table.maxSeats} seated`,
    status.label,
    mustMoveText,
    isRunning && (shift ? `dealer ${getDealerName(shift)}` : 'no dealer'),
  ];

  return (
    <Card
      tone={request && status.tone}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TableDetail', { tableId: table.id })}
      style={styles.tile}
    >
      <View style={styles.statusRow}>
        <Badge label={(isNarrow && status.shortLabel) || status.label} tone={status.tone} />
        {isRunning && (
          <Text variant="bodyStrong" isTabular>
            {seats.length}
            <Text variant="caption" color="textSecondary">
              /{table.maxSeats}
            </Text>
          </Text>
        )}
      </View>
      <TableDiagram
        label={table.label}
        maxSeats={table.maxSeats}
        seats={seats}
        isClosed={!isRunning}
      />
      <View>
        <Text
          variant="bodyStrong"
          color={isRunning ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
        >
          {formatGame(table)}
        </Text>
        {shift ? (
          <DealerLine shift={shift} />
        ) : (
          <Text variant="caption" color={isRunning ? 'warning' : 'textSecondary'} numberOfLines={1}>
            {isRunning ? 'No dealer' : `${table.maxSeats} seats`}
          </Text>
        )}
        {mustMoveText && (
          <Text variant="caption" color="info" numberOfLines={1}>
            {mustMoveText}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10, gap: spacing.xs },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  dealerLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  elapsedTime: { flexShrink: 0 },
  dealerName: { flexShrink: 1 },
});
