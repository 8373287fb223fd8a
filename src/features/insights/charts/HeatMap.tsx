import { BUSINESS_HOURS, findPeakIndex, type HeatRow } from '@floorcall/domain/insights/chartData';
import { formatDecimal, formatHour } from '@floorcall/domain/insights/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { mixColors, type Colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { useColors } from '../../../theme/useTheme';

import { ChartLabel } from './ChartLabel';
import { getSlotIndex, useChartTouch } from './useChartTouch';

const GRID_LEFT = 32;
const ROW_HEIGHT = 22;
const AXIS_HEIGHT = 20;
const CELL_GAP = 2;
const HOURS_PER_LABEL = 6;
const COLUMN_COUNT = BUSINESS_HOURS.length;
const LEGEND_RATIOS = [0, 0.25, 0.5, 0.75, 1];

function getHeatColor(colors: Colors, ratio: number): string {
  return mixColors(colors.success, colors.surfaceRaised, ratio);
}

/** Weekdays down and hours across. It starts with the busiest hour selected. */
export function HeatMap({ rows }: { rows: HeatRow[] }): ReactNode {
  const colors = useColors();
  const cells = rows.flatMap((row) => row.cells);
  const peakIndex = findPeakIndex(cells.map((cell) => cell.value ?? 0));
  const peakValue = cells[peakIndex]?.value || 1;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = touchedIndex ?? peakIndex;
  const gridHeight = rows.length * ROW_HEIGHT;
  const { width, viewProps } = useChartTouch((x, y, chartWidth) => {
    const columnIndex = getSlotIndex(x - GRID_LEFT, chartWidth - GRID_LEFT, COLUMN_COUNT);
    setTouchedIndex(getSlotIndex(y, gridHeight, rows.length) * COLUMN_COUNT + columnIndex);
  });
  const columnWidth = (width - GRID_LEFT) / COLUMN_COUNT;

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={`Seated players by weekday and hour. Busiest: ${cells[peakIndex]?.description}`}
        {...viewProps}
        style={{ height: gridHeight + AXIS_HEIGHT }}
      >
        <View style={styles.picture}>
          <Svg width={width} height={gridHeight + AXIS_HEIGHT}>
            {rows.map((row, rowIndex) => (
              <G key={row.label}>
                <ChartLabel text={row.label} x={0} y={rowIndex * ROW_HEIGHT + 15} anchor="start" />
                {row.cells.map(({ value }, columnIndex) => {
                  const isSelected = rowIndex * COLUMN_COUNT + columnIndex === selectedIndex;
                  const outlineColor = value === null ? colors.surfaceRaised : 'none';
                  return (
                    <Rect
                      key={columnIndex}
                      x={GRID_LEFT + columnIndex * columnWidth + CELL_GAP / 2}
                      y={rowIndex * ROW_HEIGHT + CELL_GAP / 2}
                      width={columnWidth - CELL_GAP}
                      height={ROW_HEIGHT - CELL_GAP}
                      rx={3}
                      fill={value === null ? 'none' : getHeatColor(colors, value / peakValue)}
                      stroke={isSelected ? colors.textPrimary : outlineColor}
                      strokeWidth={isSelected ? 2 : 1}
                    />
                  );
                })}
              </G>
            ))}
            {BUSINESS_HOURS.map(
              (hour, columnIndex) =>
                columnIndex % HOURS_PER_LABEL === 0 && (
                  <ChartLabel
                    key={hour}
                    text={formatHour(hour)}
                    x={GRID_LEFT + columnIndex * columnWidth}
                    y={gridHeight + AXIS_HEIGHT - 4}
                    anchor="start"
                  />
                ),
            )}
          </Svg>
        </View>
      </View>
      <View aria-hidden style={styles.legend}>
        <Text variant="caption" color="textSecondary">
          0
        </Text>
        {LEGEND_RATIOS.map((ratio) => (
          <View
            key={ratio}
            style={[styles.swatch, { backgroundColor: getHeatColor(colors, ratio) }]}
          />
        ))}
        <Text variant="caption" color="textSecondary">
          {formatDecimal(peakValue)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" isCentered aria-live="polite">
        {cells[selectedIndex]?.description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  picture: { position: 'absolute', pointerEvents: 'none' },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  swatch: { width: 18, height: 8, borderRadius: 3 },
});
