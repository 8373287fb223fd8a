import { describeChange, formatChange, type Change } from '@floorcall/domain/insights/changes';
import { NO_VALUE } from '@floorcall/domain/insights/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/layout';

interface FigureProps {
  label: string;
  valueText: string;
  change: Change | null;
}

function ChangeBadge({ change }: { change: Change }): ReactNode {
  if (change.amount === 0) return <Badge label="Same" />;
  return (
    <Badge
      label={formatChange(change)}
      icon={change.amount > 0 ? 'arrow-up' : 'arrow-down'}
      tone={change.isImprovement ? 'success' : 'warning'}
    />
  );
}

/** A figure with its change from the period before. */
export function Figure({ label, valueText, change }: FigureProps): ReactNode {
  const spokenValue = valueText === NO_VALUE ? 'none' : valueText;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}${change ? `, ${describeChange(change)}` : ''}`}
      style={styles.figure}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="title">{valueText}</Text>
        {change && <ChangeBadge change={change} />}
      </View>
    </View>
  );
}

export function FigureTile(props: FigureProps): ReactNode {
  return (
    <Card style={styles.tile}>
      <Figure {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.md },
  // Keeps the values of two tiles level when only one label wraps.
  figure: { flexGrow: 1, justifyContent: 'space-between' },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
});
