import { MINUTE_MS } from '@floorcall/domain/time/types';

import { createJuneRoom, parseCsv } from '../../support/insights';

/** Maya seats Ana at T1 and moves her to T2. Alex then seats Ben at T1. */
async function createLog() {
  const room = await createJuneRoom();
  const { backend, owner, venueId } = room;
  const maya = await room.addStaff('supervisor');
  const [firstTableId, secondTableId] = [await room.openTable(), await room.openTable()];
  const guestId = await room.createGuest();
  backend.advanceTime(MINUTE_MS);
  await maya.executeCommand('seatGuest', { venueId, guestId, tableId: firstTableId, seatNo: 4 });
  backend.advanceTime(MINUTE_MS);
  await maya.executeCommand('moveGuest', { venueId, guestId, tableId: secondTableId, seatNo: 7 });
  backend.advanceTime(MINUTE_MS);
  await room.seatNewGuest(firstTableId, 1, { firstName: 'Ben', lastName: 'Ito' });

  async function readSentences(filter) {
    const { items } = await owner.executeQuery('getActivityLog', { venueId, ...filter });
    return items.map((item) => item.sentence);
  }

  return { ...room, maya, guestId, firstTableId, secondTableId, readSentences };
}

const ANA_SEATED = 'Maya checked in and seated Ana Ruiz at T1 seat 4';
const ANA_MOVED = 'Maya moved Ana Ruiz from T1 seat 4 to T2 seat 7';
const BEN_SEATED = 'Alex checked in and seated Ben Ito at T1 seat 1';

describe('getActivityLog', () => {
  it('filters by kind, the newest entry first', async () => {
    const { readSentences } = await createLog();

    expect(await readSentences({ kind: 'seating' })).toEqual([BEN_SEATED, ANA_MOVED, ANA_SEATED]);
  });

  it('filters by staff member', async () => {
    const { readSentences, maya } = await createLog();

    expect(await readSentences({ actorUserId: maya.userId })).toEqual([
      ANA_MOVED,
      ANA_SEATED,
      'Maya joined as a supervisor',
    ]);
  });

  it('filters by guest', async () => {
    const { readSentences, guestId } = await createLog();

    expect(await readSentences({ guestId })).toEqual([
      ANA_MOVED,
      ANA_SEATED,
      'Alex registered Ana Ruiz',
    ]);
  });

  it('filters by table', async () => {
    const { readSentences, secondTableId } = await createLog();

    expect(await readSentences({ tableId: secondTableId })).toEqual([
      ANA_MOVED,
      'Alex opened T2 as Hold’em 1/2 with 9 seats',
    ]);
  });

  it('finds a guest’s entry at a table behind a page of their entries at others', async () => {
    const { backend, maya, venueId, guestId, firstTableId, readSentences } = await createLog();
    await maya.executeCommand('startGuestBreak', { venueId, guestId });
    backend.advanceTime(MINUTE_MS);
    await maya.executeCommand('unseatGuest', { venueId, guestId });

    expect(await readSentences({ guestId, tableId: firstTableId, pageSize: 1 })).toEqual([
      ANA_MOVED,
    ]);
  });

  it('pages through entries of one instant without a gap or a repeat', async () => {
    const { owner, venueId } = await createLog();
    const { items: expectedItems } = await owner.executeQuery('getActivityLog', { venueId });

    const pagedItems = [];
    let cursor = null;
    do {
      const page = await owner.executeQuery('getActivityLog', { venueId, cursor, pageSize: 2 });
      pagedItems.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);

    expect(pagedItems).toEqual(expectedItems);
  });

  it('does not name an erased guest', async () => {
    const { readSentences, refs, guestId } = await createLog();
    await refs.guests.doc(guestId).delete();

    expect(await readSentences({ guestId })).toContain(
      'Maya moved an erased guest from T1 seat 4 to T2 seat 7',
    );
  });

  it('does not name a user who deleted their account', async () => {
    const { backend, readSentences, maya } = await createLog();
    await backend.rootRefs.users.doc(maya.userId).update({ deletedAt: backend.getTime() });

    expect(await readSentences({ kind: 'seating' })).toContain(
      'A former staff member moved Ana Ruiz from T1 seat 4 to T2 seat 7',
    );
  });

  it('refuses a supervisor', async () => {
    const { maya, venueId } = await createLog();

    await expect(maya.executeQuery('getActivityLog', { venueId })).rejects.toMatchObject({
      code: 'noAccess',
    });
  });

  it('filters by business day, from 06:00 to 06:00', async () => {
    const room = await createLog();
    const arrivals = [
      ['Early', '06', '05:59'],
      ['First', '06', '06:00'],
      ['Last', '07', '05:59'],
      ['Late', '07', '06:00'],
    ];
    for (const [firstName, day, time] of arrivals) {
      room.setClock(day, time);
      await room.createGuest({ firstName });
    }

    expect(await room.readSentences({ businessDate: '2026-06-06' })).toEqual([
      'Alex registered Last Ruiz',
      'Alex registered First Ruiz',
    ]);
  });

  // Each combination needs an index of its own, which the index check then verifies.
  it.each([
    'kind actorUserId',
    'guestId kind',
    'guestId actorUserId',
    'guestId kind actorUserId',
    'tableId kind',
    'tableId actorUserId',
    'tableId kind actorUserId',
  ])('combines a day with the filters %s', async (fieldNames) => {
    const { readSentences, maya, guestId, firstTableId } = await createLog();
    const values = { kind: 'seating', actorUserId: maya.userId, guestId, tableId: firstTableId };
    const filter = Object.fromEntries(fieldNames.split(' ').map((name) => [name, values[name]]));

    const sentences = await readSentences({ businessDate: '2026-06-05', ...filter });

    expect(sentences.filter((sentence) => sentence !== BEN_SEATED)).toEqual([
      ANA_MOVED,
      ANA_SEATED,
    ]);
  });
});

describe('getActivityStaff', () => {
  it('lists the owner and this venue’s staff, and nobody from another venue', async () => {
    const { addStaff, createVenue, owner, venueId } = await createLog();
    await addStaff('dealer', { displayName: 'Dana Wolfe', venueIds: [await createVenue()] });

    const { staff } = await owner.executeQuery('getActivityStaff', { venueId });

    expect(staff.map(({ name }) => name)).toEqual(['Alex Moreau', 'Maya Singh']);
  });
});

describe('exportActivityLog', () => {
  it('writes the filtered entries, the oldest first', async () => {
    const { owner, venueId, guestId, firstTableId } = await createLog();

    const file = await owner.executeQuery('exportActivityLog', {
      venueId,
      dayCount: 1,
      guestId,
      tableId: firstTableId,
    });

    expect(parseCsv(file.content)).toEqual([
      { Time: '2026-06-05 12:01:00', Kind: 'Seating', By: 'Maya Singh', Activity: ANA_SEATED },
      { Time: '2026-06-05 12:02:00', Kind: 'Seating', By: 'Maya Singh', Activity: ANA_MOVED },
    ]);
  });

  it('leaves out the entries of other days', async () => {
    const { owner, venueId, setClock } = await createLog();
    setClock('06', '06:00');

    const file = await owner.executeQuery('exportActivityLog', { venueId, dayCount: 1 });

    expect(parseCsv(file.content)).toEqual([]);
  });
});
