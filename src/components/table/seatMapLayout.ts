import { MAX_SEATS } from '@floorcall/domain/tables/rules';

import type { Point, Size } from './seatGeometry';

/** Ten seats overlap in less. It fits under the header and above the buttons at 320 by 568. */
export const MIN_SEAT_MAP_HEIGHT = 280;
/** How far a name tag extends below its circle. */
export const NAME_TAG_OVERHANG = 17;

const MAX_RAIL_HEIGHT = 640;
const MIN_RAIL_WIDTH = 244;
const RAIL_ASPECT_RATIO = 0.62;
/** Room for a seat's number, which overlaps the top of its circle. */
const TOP_MARGIN = 4;
/** One seat fewer leaves the others as much room as this much more height. */
const HEIGHT_PER_SEAT = 20;

export interface SeatMapLayout {
  center: Point;
  rail: Size;
  /** Of a seat's circle. */
  diameter: number;
  /** Of a seat's touch target, and the limit of its name tag. */
  markerWidth: number;
}

/** `mapHeight` is that of a table with `MAX_SEATS`. */
function getMarkerSize(mapHeight: number): Pick<SeatMapLayout, 'diameter' | 'markerWidth'> {
  if (mapHeight >= 440) return { diameter: 52, markerWidth: 84 };
  if (mapHeight >= 380) return { diameter: 46, markerWidth: 84 };
  if (mapHeight >= 320) return { diameter: 40, markerWidth: 70 };
  return { diameter: 34, markerWidth: 62 };
}

/** The largest table whose markers stay inside `container`. */
export function getSeatMapLayout(container: Size, maxSeats: number): SeatMapLayout {
  const { diameter, markerWidth } = getMarkerSize(
    container.height + (MAX_SEATS - maxSeats) * HEIGHT_PER_SEAT,
  );
  const height = Math.min(
    container.height - TOP_MARGIN - diameter - NAME_TAG_OVERHANG,
    MAX_RAIL_HEIGHT,
  );
  const width = Math.min(
    container.width - markerWidth,
    Math.max(height * RAIL_ASPECT_RATIO, MIN_RAIL_WIDTH),
  );
  return {
    center: { x: container.width / 2, y: (container.height + TOP_MARGIN - NAME_TAG_OVERHANG) / 2 },
    rail: { width, height },
    diameter,
    markerWidth,
  };
}
