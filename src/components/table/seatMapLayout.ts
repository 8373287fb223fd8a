import type { Point, Size } from './seatGeometry';

/** Ten seats overlap in less. It fits under the header and above the buttons at 320 by 568. */
export const MIN_SEAT_MAP_HEIGHT = 280;
/** How far a name tag extends below its circle. */
export const NAME_TAG_OVERHANG = 17;

const MAX_RAIL_HEIGHT = 640;
const MIN_RAIL_WIDTH = 224;
const RAIL_ASPECT_RATIO = 0.62;
/** Room for a seat's number, which overlaps the top of its circle. */
const TOP_MARGIN = 4;

export interface SeatMapLayout {
  center: Point;
  rail: Size;
  /** Of a seat's circle. */
  diameter: number;
  /** Of a seat's touch target, and the limit of its name tag. */
  markerWidth: number;
}

function getMarkerSize(mapHeight: number): Pick<SeatMapLayout, 'diameter' | 'markerWidth'> {
  if (mapHeight >= 440) return { diameter: 52, markerWidth: 84 };
  if (mapHeight >= 380) return { diameter: 46, markerWidth: 84 };
  if (mapHeight >= 320) return { diameter: 40, markerWidth: 70 };
  return { diameter: 34, markerWidth: 62 };
}

/** The largest table whose markers stay inside `container`. */
export function getSeatMapLayout(container: Size): SeatMapLayout {
  const { diameter, markerWidth } = getMarkerSize(container.height);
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
