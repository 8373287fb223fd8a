import { getSeatPoint } from './seatGeometry';

const RAIL = { width: 220, height: 320 };

describe('getSeatPoint', () => {
  it('puts the dealer at the bottom centre', () => {
    const { x, y } = getSeatPoint(RAIL, 9, 0);

    expect([Math.abs(x), y]).toEqual([0, RAIL.height / 2]);
  });

  it('runs clockwise from the dealer’s left', () => {
    expect(getSeatPoint(RAIL, 9, 1).x).toBeLessThan(0);
    expect(getSeatPoint(RAIL, 9, 9).x).toBeGreaterThan(0);
  });

  it.each([2, 3, 4, 5, 6, 7, 8, 9, 10])(
    'keeps %i seats more than a touch target apart',
    (maxSeats) => {
      const distances = Array.from({ length: maxSeats + 1 }, (_value, seatNo) => {
        const point = getSeatPoint(RAIL, maxSeats, seatNo);
        const nextPoint = getSeatPoint(RAIL, maxSeats, seatNo + 1);
        return Math.hypot(nextPoint.x - point.x, nextPoint.y - point.y);
      });

      expect(Math.min(...distances)).toBeGreaterThan(70);
    },
  );
});
