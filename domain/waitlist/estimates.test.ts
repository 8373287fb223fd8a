import { MINUTE_MS } from '../time/types';

import { estimateWaits } from './estimates';

const HOLDEM = { game: 'holdem', stakesLabel: '1/2' } as const;

function createSeatings(waitMinutes: number[], game = HOLDEM) {
  return waitMinutes.map((minutes) => ({ ...game, createdAt: 0, seatedAt: minutes * MINUTE_MS }));
}

describe('estimateWaits', () => {
  it('gives no estimate from two seatings', () => {
    expect(estimateWaits(createSeatings([10, 20]))).toEqual([]);
  });

  it('is not distorted by one long wait', () => {
    expect(estimateWaits(createSeatings([10, 170, 15]))).toEqual([{ ...HOLDEM, minutes: 15 }]);
  });

  it('rounds to five minutes', () => {
    expect(estimateWaits(createSeatings([23, 23, 23]))[0].minutes).toBe(25);
  });

  it('never estimates zero minutes', () => {
    expect(estimateWaits(createSeatings([0, 0, 1]))[0].minutes).toBe(5);
  });

  it('counts only the latest nine seatings', () => {
    const seatings = createSeatings([...Array(9).fill(10), ...Array(20).fill(60)]);

    expect(estimateWaits(seatings)[0].minutes).toBe(10);
  });

  it('does not mix lists', () => {
    const otherSeatings = createSeatings([10], { game: 'holdem', stakesLabel: '2/5' });

    expect(estimateWaits([...createSeatings([10, 10]), ...otherSeatings])).toEqual([]);
  });
});
