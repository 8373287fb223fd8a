import { findPeakIndex, getAxisValues, type Bar } from '@floorcall/domain/insights/chartData';
import { formatNumber } from '@floorcall/domain/text/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/layout';
import { useColors } from '../../../theme/useTheme';

import { ChartLabel, LABEL_CHARACTER_WIDTH } from './ChartLabel';
import { getSlotIndex, useChartTouch } from './useChartTouch';

const HEIGHT = 156;
const PLOT_TOP = 18;
const PLOT_BOTTOM = HEIGHT - 22;
const MAX_BAR_WIDTH = 44;
/** Keeps a zero visible and selectable. */
const MIN_BAR_HEIGHT = 2;
const LABEL_GAP = 8;

function getLabelWidth(text: string): number {
  return text.length * LABEL_CHARACTER_WIDTH;
}

/** Starts with the highest bar selected. `summary` is what a screen reader says for the picture. */
export function BarChart({ bars, summary }: { bars: Bar[]; summary: string }): ReactNode {
  const colors = useColors();
  const values = bars.map((bar) => bar.value);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = touchedIndex ?? findPeakIndex(values);
  const maxValue = Math.max(1, ...values);
  const plotLeft = getLabelWidth(formatNumber(maxValue)) + LABEL_GAP;
  const { width, viewProps } = useChartTouch((x, _y, chartWidth) =>
    setTouchedIndex(getSlotIndex(x - plotLeft, chartWidth - plotLeft, bars.length)),
  );

  const slotWidth = (width - plotLeft) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
  const labelWidth = Math.max(...bars.map((bar) => getLabelWidth(bar.axisLabel))) + LABEL_GAP;
  const labelStep = Math.ceil(labelWidth / slotWidth);
  const selectedBar = bars[selectedIndex];

  function getY(value: number): number {
    return PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * value) / maxValue;
  }

  function getCenterX(index: number): number {
    return plotLeft + slotWidth * (index + 0.5);
  }

  /** Keeps a label over the last bars inside the picture. */
  function getLabelX(index: number, text: string): number {
    return Math.min(getCenterX(index), width - getLabelWidth(text) / 2 - 1);
  }

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={summary} {...viewProps} style={styles.chart}>
        <View style={styles.picture}>
          <Svg width={width} height={HEIGHT}>
            {getAxisValues(maxValue).map((value) => (
              <G key={value}>
                <Line
                  x1={plotLeft}
                  x2={width}
                  y1={getY(value)}
                  y2={getY(value)}
                  stroke={colors.border}
                />
                <ChartLabel
                  text={formatNumber(value)}
                  x={plotLeft - LABEL_GAP + 1}
                  y={getY(value) + 4}
                  anchor="end"
                />
              </G>
            ))}
            {bars.map(({ value, axisLabel }, index) => {
              const height = Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getY(value));
              const barColor = value === 0 ? colors.border : colors.tableGradientStart;
              const hasLabel =
                index % labelStep === 0 &&
                getCenterX(index) + getLabelWidth(axisLabel) / 2 <= width;
              return (
                <G key={index}>
                  <Rect
                    x={getCenterX(index) - barWidth / 2}
                    y={PLOT_BOTTOM - height}
                    width={barWidth}
                    height={height}
                    rx={Math.min(6, barWidth / 3)}
                    fill={index === selectedIndex ? colors.accent : barColor}
                  />
                  {hasLabel && <ChartLabel text={axisLabel} x={getCenterX(index)} y={HEIGHT - 4} />}
                </G>
              );
            })}
            {selectedBar && (
              <ChartLabel
                isStrong
                text={formatNumber(selectedBar.value)}
                x={getLabelX(selectedIndex, formatNumber(selectedBar.value))}
                y={getY(selectedBar.value) - 6}
              />
            )}
          </Svg>
        </View>
      </View>
      <Text variant="caption" color="textSecondary" isCentered aria-live="polite">
        {selectedBar?.description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  chart: { height: HEIGHT },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
