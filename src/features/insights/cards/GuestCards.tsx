import { getTotalChange } from '@floorcall/domain/insights/changes';
import { countReturningGuests } from '@floorcall/domain/insights/totals';
import type { FrequentGuest, InsightsSummary } from '@floorcall/domain/insights/types';
import { formatNumber } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme/layout';
import { useColors } from '../../../theme/useTheme';

import { FigureTable } from './FigureTable';
import { Figure } from './FigureTile';
import { InsightCard } from './InsightCard';

export function GuestMixCard({ summary }: { summary: InsightsSummary }): ReactNode {
  const colors = useColors();
  const { totals } = summary;
  const groups = [
    {
      label: 'returning',
      guestCount: countReturningGuests(totals),
      backgroundColor: colors.success,
    },
    { label: 'new', guestCount: totals.newGuestCount, backgroundColor: colors.info },
  ];
  return (
    <Card>
      <Figure
        label="Distinct guests"
        valueText={formatNumber(totals.guestCount)}
        change={getTotalChange(summary, 'guestCount')}
      />
      <View
        aria-hidden
        style={[styles.track, totals.guestCount === 0 && { backgroundColor: colors.surfaceRaised }]}
      >
        {groups.map(
          ({ label, guestCount, backgroundColor }) =>
            guestCount > 0 && (
              <View key={label} style={[styles.segment, { flex: guestCount, backgroundColor }]} />
            ),
        )}
      </View>
      <View style={styles.legend}>
        {groups.map(({ label, guestCount, backgroundColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text color="textSecondary">
              <Text variant="bodyStrong">{formatNumber(guestCount)}</Text> {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function FrequentGuestsCard({ guests }: { guests: FrequentGuest[] }): ReactNode {
  if (guests.length === 0) return null;
  const rows = guests.map(({ guestId, name, visitCount }) => ({
    key: guestId,
    label: name,
    cells: [formatNumber(visitCount)],
  }));
  return (
    <InsightCard title="Most frequent guests">
      <FigureTable headers={['Visits']} rows={rows} itemName="guests" />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, flexDirection: 'row', gap: 3, borderRadius: radii.pill },
  segment: { minWidth: 10, borderRadius: radii.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
