import { useId, type ReactNode } from 'react';
import { Defs, RadialGradient, Rect, Stop, type RectProps } from 'react-native-svg';

import { useColors } from '../../theme/useTheme';

import type { Point, Size } from './seatGeometry';

interface TableSurfaceProps {
  center: Point;
  /** The line through the middle of the rail. */
  rail: Size;
  railWidth: number;
  isClosed?: boolean;
}

function getOvalProps(center: Point, { width, height }: Size): RectProps {
  const rx = Math.min(width, height) / 2;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height, rx };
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
        {...getOvalProps(center, rail)}
        fill={isClosed ? colors.surfaceRaised : `url(#${gradientId})`}
        stroke={isClosed ? colors.border : colors.tableBorder}
        strokeWidth={railWidth}
      />
    </>
  );
}

interface FeltLineProps extends Pick<TableSurfaceProps, 'center' | 'rail'> {
  /** The distance from the middle of the rail. */
  inset: number;
  color: string;
  opacity: number;
}

/** A thin line that follows the rail, for use inside an Svg. */
export function FeltLine({ center, rail, inset, color, opacity }: FeltLineProps): ReactNode {
  const size = { width: rail.width - 2 * inset, height: rail.height - 2 * inset };
  return (
    <Rect
      {...getOvalProps(center, size)}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={1.25}
    />
  );
}
