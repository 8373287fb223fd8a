import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { fonts } from '../../../theme/typography';
import { useColors } from '../../../theme/useTheme';

/** About the width of one character of a label. */
export const LABEL_CHARACTER_WIDTH = 6.6;

interface ChartLabelProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  isStrong?: boolean;
}

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  isStrong,
}: ChartLabelProps): ReactNode {
  const colors = useColors();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={isStrong ? 12 : 11}
      fontFamily={isStrong ? fonts.semiBold : fonts.regular}
      fill={isStrong ? colors.textPrimary : colors.textSecondary}
    >
      {text}
    </SvgText>
  );
}
