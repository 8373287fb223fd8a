import { formatGame } from '@floorcall/domain/tables/games';
import { formatCount } from '@floorcall/domain/text/format';
import {
  formatListOutlook,
  formatPublicName,
  type DisplayColumn,
} from '@floorcall/domain/waitlist/display';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { useFloorStore } from '../../stores/floorStore';
import { applyOpacity } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

import { DisplayText } from './DisplayText';

const PADDING = 20;
const HEADING_HEIGHT = 76;
const ROW_HEIGHT = 48;

export function countVisibleRows(columnHeight: number, scale: number): number {
  return Math.max(
    1,
    Math.floor((columnHeight / scale - 2 * PADDING - HEADING_HEIGHT) / ROW_HEIGHT),
  );
}

interface DisplayRowProps {
  entry: WaitlistEntry;
  index: number;
  scale: number;
}

function DisplayRow({ entry, index, scale }: DisplayRowProps): ReactNode {
  const styles = useStyles();
  const guest = useFloorStore((floor) => floor.guests.get(entry.guestId));
  const isCalled = entry.status === 'called';
  return (
    <View style={[styles.row, { height: ROW_HEIGHT * scale }]}>
      <DisplayText
        size={17 * scale}
        color="textSecondary"
        isTabular
        style={{ minWidth: 24 * scale }}
      >
        {index + 1}
      </DisplayText>
      <DisplayText
        variant="headline"
        size={24 * scale}
        color={isCalled ? 'info' : 'textPrimary'}
        style={styles.name}
      >
        {guest && formatPublicName(guest)}
      </DisplayText>
      {isCalled && (
        <View style={[styles.badge, { paddingHorizontal: 10 * scale, paddingVertical: 3 * scale }]}>
          <DisplayText variant="badge" size={14 * scale} color="info">
            Called
          </DisplayText>
        </View>
      )}
    </View>
  );
}

interface DisplayColumnCardProps {
  column: DisplayColumn;
  estimatedMinutes: number | null;
  scale: number;
}

export function DisplayColumnCard({
  column: { list, entries, firstIndex },
  estimatedMinutes,
  scale,
}: DisplayColumnCardProps): ReactNode {
  const styles = useStyles();
  const hasEmptySeat = list.emptySeatCount > 0;
  return (
    <Card style={[styles.card, { padding: PADDING * scale }]}>
      <View style={[styles.heading, { height: HEADING_HEIGHT * scale }]}>
        <DisplayText role="heading" variant="display" size={28 * scale}>
          {formatGame(list)}
        </DisplayText>
        <DisplayText size={17 * scale} color="textSecondary">
          {formatListOutlook(list, estimatedMinutes)}
        </DisplayText>
      </View>
      {entries.map((entry, index) => (
        <DisplayRow key={entry.id} entry={entry} index={firstIndex + index} scale={scale} />
      ))}
      {entries.length === 0 && (
        <View style={[styles.row, { height: ROW_HEIGHT * scale }]}>
          <DisplayText
            variant="headline"
            size={24 * scale}
            color={hasEmptySeat ? 'success' : 'textSecondary'}
          >
            {hasEmptySeat ? `${formatCount(list.emptySeatCount, 'seat')} open` : 'Nobody waiting'}
          </DisplayText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, gap: 0, overflow: 'hidden' },
  heading: { marginBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  badge: { borderRadius: radii.pill, backgroundColor: applyOpacity(colors.info, 0.12) },
}));
