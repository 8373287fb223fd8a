import { useId, type ReactNode } from 'react';
import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../theme/useTheme';

import type { Point, Size } from './seatGeometry';

interface TableSurfaceProps {
  center: Point;
  /** The line through the middle of the rail. */
  rail: Size;
  railWidth: number;
  isClosed?: boolean;
}

/** The felt and its rail, for use inside an Svg. */
export function TableSurface({ center, rail, railWidth, isClosed }: TableSurfaceProps): ReactNode {
  const colors = useColors();
  const gradientId = `felt${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="45%" r="65%">
          <Stop offset={0} stopColor={colors.tableGradientStart} />
          <Stop offset={1} stopColor={colors.tableGradientEnd} />
        </RadialGradient>
      </Defs>
      <Rect
        x={center.x - rail.width / 2}
        y={center.y - rail.height / 2}
        {...rail}
        rx={Math.min(rail.width, rail.height) / 2}
        fill={isClosed ? colors.surfaceRaised : `url(#${gradientId})`}
        stroke={isClosed ? colors.border : colors.tableBorder}
        strokeWidth={railWidth}
      />
    </>
  );
}
