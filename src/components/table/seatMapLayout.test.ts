import { getSeatPoint, type Size } from './seatGeometry';
import { getSeatMapLayout, MIN_SEAT_MAP_HEIGHT, NAME_TAG_OVERHANG } from './seatMapLayout';

const CONTAINERS: Size[] = [MIN_SEAT_MAP_HEIGHT, 320, 380, 440, 900].map((height) => ({
  width: 288,
  height,
}));

/** The box of each marker of a ten-seat table, with the dealer's first. */
function getMarkerBoxes(container: Size) {
  const { center, rail, diameter, markerWidth } = getSeatMapLayout(container);
  return Array.from({ length: 11 }, (_value, seatNo) => {
    const { x, y } = getSeatPoint(rail, 10, seatNo);
    return {
      left: center.x + x - markerWidth / 2,
      top: center.y + y - diameter / 2,
      width: markerWidth,
      height: diameter + NAME_TAG_OVERHANG,
    };
  });
}

describe.each(CONTAINERS)('getSeatMapLayout in $width by $height', (container) => {
  it('keeps every marker inside the container', () => {
    const outsideBoxes = getMarkerBoxes(container).filter(
      ({ left, top, width, height }) =>
        left < 0 || top < 0 || left + width > container.width || top + height > container.height,
    );

    expect(outsideBoxes).toEqual([]);
  });

  it('makes each marker at least a touch target', () => {
    const { diameter, markerWidth } = getSeatMapLayout(container);

    expect(Math.min(markerWidth, diameter + NAME_TAG_OVERHANG)).toBeGreaterThanOrEqual(44);
  });

  it('keeps neighbours further apart than a marker is high', () => {
    const boxes = getMarkerBoxes(container);
    const gaps = boxes.map((box, index) => {
      const previousBox = boxes.at(index - 1) ?? box;
      return Math.hypot(box.left - previousBox.left, box.top - previousBox.top) - box.height;
    });

    expect(Math.min(...gaps)).toBeGreaterThan(8);
  });
});
