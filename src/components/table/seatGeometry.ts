export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/**
 * The point at `ratio` of the way around a rectangle with fully rounded ends, starting at the
 * bottom centre and running clockwise. The origin is the rectangle's centre.
 */
function getRailPoint({ width, height }: Size, ratio: number): Point {
  // The right half mirrors the left.
  if (ratio > 0.5) {
    const { x, y } = getRailPoint({ width, height }, 1 - ratio);
    return { x: -x, y };
  }
  const radius = Math.min(width, height) / 2;
  const halfFlatWidth = width / 2 - radius;
  const halfFlatHeight = height / 2 - radius;
  const quarterLength = halfFlatWidth + (Math.PI * radius) / 2 + halfFlatHeight;
  // The upper quarter mirrors the lower.
  const ySign = ratio > 0.25 ? -1 : 1;
  const distance = (ratio > 0.25 ? 0.5 - ratio : ratio) * 4 * quarterLength;

  if (distance <= halfFlatWidth) return { x: -distance, y: (ySign * height) / 2 };
  const angle = (distance - halfFlatWidth) / radius;
  if (angle >= Math.PI / 2) return { x: -width / 2, y: ySign * (quarterLength - distance) };
  return {
    x: -halfFlatWidth - radius * Math.sin(angle),
    y: ySign * (halfFlatHeight + radius * Math.cos(angle)),
  };
}

/**
 * Spaces the dealer (`seatNo` 0) and `maxSeats` seats evenly on the rail. The dealer is at the
 * bottom, and seats run clockwise from the dealer's left.
 */
export function getSeatPoint(rail: Size, maxSeats: number, seatNo: number): Point {
  return getRailPoint(rail, seatNo / (maxSeats + 1));
}
