import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/layout';

export interface BarRow {
  key: string;
  label: string;
  value: number;
  valueText: string;
}

/** Horizontal bars, scaled to the longest. */
export function BarRows({ rows }: { rows: BarRow[] }): ReactNode {
  const maxValue = Math.max(...rows.map((row) => row.value)) || 1;
  return (
    <View style={styles.rows}>
      {rows.map(({ key, label, value, valueText }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${label}: ${valueText}`}
          style={styles.row}
        >
          <Text numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <View style={styles.bar}>
            <ProgressBar ratio={value / maxValue} />
          </View>
          <Text variant="bodyStrong" isTabular style={styles.value}>
            {valueText}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: '30%' },
  bar: { flex: 1 },
  value: { width: '23%', textAlign: 'right' },
});
