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

interface BarProps extends Pick<BarRow, 'label' | 'valueText'> {
  ratio: number;
}

function InlineBar({ label, valueText, ratio }: BarProps): ReactNode {
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <Text numberOfLines={2} style={{ width: LABEL_WIDTH * textScale }}>
        {label}
      </Text>
      <View style={styles.flexible}>
        <ProgressBar ratio={ratio} />
      </View>
      <Text
        variant="bodyStrong"
        isTabular
        style={[styles.value, { width: VALUE_WIDTH * textScale }]}
      >
        {valueText}
      </Text>
    </View>
  );
}

function StackedBar({ label, valueText, ratio }: BarProps): ReactNode {
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <Text style={styles.flexible}>{label}</Text>
        <Text variant="bodyStrong" isTabular>
          {valueText}
        </Text>
      </View>
      <ProgressBar ratio={ratio} />
    </View>
  );
}

/** Horizontal bars, scaled to the longest. `isStacked` puts each label above its bar. */
export function BarRows({ rows, isStacked }: { rows: BarRow[]; isStacked?: boolean }): ReactNode {
  const Bar = isStacked ? StackedBar : InlineBar;
  const maxValue = Math.max(...rows.map((row) => row.value)) || 1;
  return (
    <View style={styles.rows}>
      {rows.map(({ key, label, value, valueText }) => (
        <View key={key} accessible role="group" aria-label={`${label}: ${valueText}`}>
          <Bar label={label} valueText={valueText} ratio={value / maxValue} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: 6, paddingBottom: spacing.xs },
  flexible: { flex: 1 },
  value: { textAlign: 'right' },
});
