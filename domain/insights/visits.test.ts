import { countDistinctGuests, countVisits, serializeVisitGuestIds } from './visits';

describe('countVisits', () => {
  it('adds up days that are stored in either form', () => {
    const days = [
      { visitCountsByGuestId: { ana: 2, ben: 1 } },
      { visitGuestIds: serializeVisitGuestIds(['ana', 'cy', 'ana']) },
    ];

    expect(Object.fromEntries(countVisits(days))).toEqual({ ana: 4, ben: 1, cy: 1 });
  });
});

describe('countDistinctGuests', () => {
  it('is zero for a day without check-ins', () => {
    expect(countDistinctGuests([{ visitGuestIds: serializeVisitGuestIds([]) }])).toBe(0);
  });
});
