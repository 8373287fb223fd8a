import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/layout';
import { MAX_FONT_SCALE } from '../../../theme/typography';

const LABEL_WIDTH = 88;
const VALUE_WIDTH = 68;

export interface BarRow {
  key: string;
  label: string;
  value: number;
  valueText: string;
}

/** Horizontal bars, scaled to the longest. */
export function BarRows({ rows }: { rows: BarRow[] }): ReactNode {
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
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
          <Text numberOfLines={2} style={{ width: LABEL_WIDTH * textScale }}>
            {label}
          </Text>
          <View style={styles.bar}>
            <ProgressBar ratio={value / maxValue} />
          </View>
          <Text
            variant="bodyStrong"
            isTabular
            style={[styles.value, { width: VALUE_WIDTH * textScale }]}
          >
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
  bar: { flex: 1 },
  value: { textAlign: 'right' },
});
