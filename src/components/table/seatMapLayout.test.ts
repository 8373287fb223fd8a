import { getSeatPoint } from './seatGeometry';
import { getSeatMapLayout, MIN_SEAT_MAP_HEIGHT, NAME_TAG_OVERHANG } from './seatMapLayout';

/** A 320 pt screen without its margins. */
const WIDTH = 288;
const SEAT_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10];

/** The box of each marker, with the dealer's first. */
function getMarkerBoxes(height: number, maxSeats: number) {
  const { center, rail, diameter, markerWidth } = getSeatMapLayout(
    { width: WIDTH, height },
    maxSeats,
  );
  return Array.from({ length: maxSeats + 1 }, (_value, seatNo) => {
    const { x, y } = getSeatPoint(rail, maxSeats, seatNo);
    return {
      left: center.x + x - markerWidth / 2,
      top: center.y + y - diameter / 2,
      width: markerWidth,
      height: diameter + NAME_TAG_OVERHANG,
    };
  });
}

describe.each([MIN_SEAT_MAP_HEIGHT, 320, 380, 440, 900])('a seat map %i pt high', (height) => {
  const tables = SEAT_COUNTS.map((maxSeats) => getMarkerBoxes(height, maxSeats));

  it('keeps every marker inside the container', () => {
    const margins = tables
      .flat()
      .flatMap((box) => [
        box.left,
        box.top,
        WIDTH - box.left - box.width,
        height - box.top - box.height,
      ]);

    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  });

  it('makes each marker at least a touch target', () => {
    const sides = tables.flat().flatMap((box) => [box.width, box.height]);

    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
  });

  it('keeps neighbours further apart than a marker is high', () => {
    const gaps = tables.flatMap((boxes) =>
      boxes.map((box, index) => {
        const previousBox = boxes.at(index - 1) ?? box;
        return Math.hypot(box.left - previousBox.left, box.top - previousBox.top) - box.height;
      }),
    );

    expect(Math.min(...gaps)).toBeGreaterThan(8);
  });
});
