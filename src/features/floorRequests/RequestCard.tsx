import { getDealerName, getGivenName } from '@floorcall/domain/dealers/rules';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
import type { Floor } from '@floorcall/domain/floor/types';
import { formatRequestTitle, isRequestOverdue } from '@floorcall/domain/floorRequests/rules';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { formatDuration, formatStopwatch } from '@floorcall/domain/time/format';
import { HOUR_MS } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LiveText } from '../../components/LiveText';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';

import { RequestActions } from './RequestActions';
import { REQUEST_ICONS } from './requestIcons';

/** `Tomás · Omaha 2/5` or `Priya · seat 7`. A dealer who has clocked off is left out. */
function formatOrigin(floor: Floor, request: FloorRequest): string {
  const shift = findDealerShift(floor, request.raisedBy);
  const table = floor.tables.get(request.tableId);
  const location = request.seatNo ? `seat ${request.seatNo}` : table && formatGame(table);
  return [shift && getGivenName(getDealerName(shift)), location].filter(Boolean).join(' · ');
}

function formatAge(ageMs: number): string {
  return ageMs < HOUR_MS ? formatStopwatch(ageMs) : formatDuration(ageMs);
}

export function RequestCard({ request }: { request: FloorRequest }): ReactNode {
  const origin = useFloorStore((floor) => formatOrigin(floor, request));
  const isOverdue = useNow((now) => isRequestOverdue(request, now));
  const tone = isOverdue ? 'danger' : undefined;
  return (
    <Card tone={tone}>
      <View style={styles.header}>
        <IconTile {...REQUEST_ICONS[request.type]} />
        <View style={styles.titles}>
          <Text role="heading" variant="headline">
            {formatRequestTitle(request)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {origin}
          </Text>
        </View>
        <View style={styles.age}>
          <Badge
            icon="time-outline"
            tone={tone}
            label={<LiveText getText={(now) => formatAge(now - request.createdAt)} />}
          />
          {isOverdue && (
            <Text variant="badge" color="danger">
              Unanswered
            </Text>
          )}
        </View>
      </View>
      {request.note !== '' && <Text>{request.note}</Text>}
      <RequestActions request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  age: { alignItems: 'flex-end', gap: 2 },
});
