import { hasPermission } from '@floorcall/domain/memberships/permissions';
import type { Role } from '@floorcall/domain/memberships/types';
import { formatCount } from '@floorcall/domain/text/format';
import { formatClockTime } from '@floorcall/domain/time/format';
import { formatVenueCounters, getOccupancyRatio } from '@floorcall/domain/venues/summaries';
import type { Venue, VenueCounters } from '@floorcall/domain/venues/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LiveText } from '../../components/LiveText';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { VenueCountersRow } from '../../components/VenueCountersRow';
import { useIsOffline } from '../../stores/connectionStore';
import { selectVenue } from '../../stores/sessionStore';
import { radii, spacing } from '../../theme/layout';

import { useVenueSummary } from './useVenueSummaries';

function StatusBadge({ counters }: { counters: VenueCounters }): ReactNode {
  if (counters.openRequestCount > 0)
    return <Badge tone="danger" label={formatCount(counters.openRequestCount, 'request')} />;
  return counters.openTableCount === 0 && <Badge label="No games" />;
}

function VenueFigures({ counters }: { counters: VenueCounters | undefined }): ReactNode {
  const isOffline = useIsOffline();
  if (!counters && isOffline) {
    return (
      <Text variant="caption" color="textSecondary">
        Live figures return when you reconnect. Tap to see the saved floor.
      </Text>
    );
  }
  if (!counters) {
    return (
      <Skeleton>
        <SkeletonBlock height={44} radius={radii.icon} />
        <SkeletonBlock height={18} />
      </Skeleton>
    );
  }
  const occupancyRatio = getOccupancyRatio(counters);
  return (
    <>
      <VenueCountersRow counters={counters} />
      <View style={styles.row}>
        <View style={styles.flexible}>
          <ProgressBar ratio={occupancyRatio} />
        </View>
        <Text variant="caption" color="textSecondary" isTabular>
          {Math.round(occupancyRatio * 100)}% of seats
        </Text>
      </View>
    </>
  );
}

/** One button that opens the venue's workspace. A dealer may not read the figures. */
export function VenueCard({ venue, role }: { venue: Venue; role: Role }): ReactNode {
  const canReadSummary = hasPermission(role, 'operateFloor');
  const summary = useVenueSummary(canReadSummary ? venue.id : null);
  return (
    <Card
      accessibilityLabel={summary ? `${venue.name}, ${formatVenueCounters(summary)}` : venue.name}
      onPress={() => selectVenue(venue.id)}
      style={styles.card}
    >
      <View>
        <View style={styles.row}>
          <Text variant="title" numberOfLines={3} style={styles.flexible}>
            {venue.name}
          </Text>
          {summary && <StatusBadge counters={summary} />}
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        <Text variant="caption" color="textSecondary">
          {venue.addressText && `${venue.addressText} · `}
          <LiveText getText={(now) => formatClockTime(now, venue.timeZone)} />
        </Text>
      </View>
      {canReadSummary && <VenueFigures counters={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
});
