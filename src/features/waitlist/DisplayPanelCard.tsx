import { formatGame } from '@floorcall/domain/tables/games';
import { formatCount } from '@floorcall/domain/text/format';
import { formatListOutlook, formatPublicName } from '@floorcall/domain/waitlist/display';
import type { DisplayPanel, DisplayRow } from '@floorcall/domain/waitlist/displayPages';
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
const DIGIT_WIDTH = 12;

export function countVisibleRows(panelHeight: number, scale: number): number {
  return Math.max(1, Math.floor((panelHeight / scale - 2 * PADDING - HEADING_HEIGHT) / ROW_HEIGHT));
}

interface NameRowProps {
  row: DisplayRow;
  /** The rows between this one and the one above it are on other pages. */
  isAfterGap: boolean;
  /** Of the list's highest number, which aligns the names. */
  digitCount: number;
  scale: number;
}

function NameRow({ row, isAfterGap, digitCount, scale }: NameRowProps): ReactNode {
  const styles = useStyles();
  const guest = useFloorStore((floor) => floor.guests.get(row.entry.guestId));
  const isCalled = row.entry.status === 'called';
  return (
    <View style={[styles.row, isAfterGap && styles.rowAfterGap, { height: ROW_HEIGHT * scale }]}>
      <DisplayText
        size={17 * scale}
        color="textSecondary"
        isTabular
        style={{ minWidth: Math.max(2, digitCount) * DIGIT_WIDTH * scale }}
      >
        {row.index + 1}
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

function NameColumns({ panel, scale }: { panel: DisplayPanel; scale: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.columns, { gap: PADDING * scale }]}>
      {panel.columns.map((rows, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {rows.map((row, rowIndex) => (
            <NameRow
              key={row.entry.id}
              row={row}
              isAfterGap={rowIndex > 0 && rows[rowIndex - 1]?.index !== row.index - 1}
              digitCount={String(panel.list.entries.length).length}
              scale={scale}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface DisplayPanelCardProps {
  panel: DisplayPanel;
  estimatedMinutes: number | null;
  scale: number;
}

export function DisplayPanelCard({
  panel,
  estimatedMinutes,
  scale,
}: DisplayPanelCardProps): ReactNode {
  const styles = useStyles();
  const { list } = panel;
  const hasEmptySeat = list.emptySeatCount > 0;
  return (
    <Card style={[styles.card, { flex: panel.columns.length, padding: PADDING * scale }]}>
      <View style={[styles.heading, { height: HEADING_HEIGHT * scale }]}>
        <DisplayText role="heading" variant="display" size={28 * scale}>
          {formatGame(list)}
        </DisplayText>
        <DisplayText size={17 * scale} color="textSecondary">
          {formatListOutlook(list, estimatedMinutes)}
        </DisplayText>
      </View>
      {list.entries.length > 0 ? (
        <NameColumns panel={panel} scale={scale} />
      ) : (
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
  card: { gap: 0, overflow: 'hidden' },
  heading: { marginBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowAfterGap: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 1 },
  badge: { borderRadius: radii.pill, backgroundColor: applyOpacity(colors.info, 0.12) },
}));
