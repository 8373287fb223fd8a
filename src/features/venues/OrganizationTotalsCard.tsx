import { formatNumber } from '@floorcall/domain/text/format';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../stores/connectionStore';
import { COLORS_BY_SCHEME } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

import { useTotalCounters } from './useVenueSummaries';

const CARD_HEIGHT = 108;

/** The dark theme's colors in both themes: small text lacks contrast on the light theme's. */
const GRADIENT_COLORS = [
  COLORS_BY_SCHEME.dark.tableGradientEnd,
  COLORS_BY_SCHEME.dark.tableGradientStart,
] as const;

function Total({ value, label }: { value: number; label: string }): ReactNode {
  return (
    <Text color="onTable" style={styles.total}>
      <Text variant="bodyStrong" color="onTable" isTabular>
        {formatNumber(value)}
      </Text>{' '}
      {label}
    </Text>
  );
}

/** "Playing now": the live sum over an organization's venues. */
export function OrganizationTotalsCard({ venueIds }: { venueIds: string[] }): ReactNode {
  const totals = useTotalCounters(venueIds);
  const isOffline = useIsOffline();
  if (!totals) {
    return (
      !isOffline && (
        <Skeleton>
          <SkeletonBlock height={CARD_HEIGHT} />
        </Skeleton>
      )
    );
  }
  const { seatedCount, openTableCount, waitingCount, dealerCount } = totals;
  return (
    <LinearGradient
      accessible
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View>
        <Text variant="label" color="onTable">
          Playing now
        </Text>
        <Text variant="hero" color="onTable">
          {formatNumber(seatedCount)}
        </Text>
      </View>
      <View style={styles.totals}>
        <Total value={openTableCount} label={openTableCount === 1 ? 'table open' : 'tables open'} />
        <Total value={waitingCount} label="waiting" />
        <Total
          value={dealerCount}
          label={dealerCount === 1 ? 'dealer on duty' : 'dealers on duty'}
        />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    padding: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
  },
  totals: { flex: 1, gap: spacing.xs },
  total: { textAlign: 'right' },
});
