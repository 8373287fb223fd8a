import { MINUTE_MS, SECOND_MS } from '../time/types';

import { formatWait, getEntryNote } from './labels';

const HOLDEM = { game: 'holdem', stakesLabel: '1/2' };
const ENTRY = {
  ...HOLDEM,
  id: 'e1',
  status: 'waiting',
  source: 'floor',
  createdAt: 0,
  calledAt: null,
  arrivalDeadlineAt: null,
};
const GUEST = { seat: null, activeEntries: [{ ...HOLDEM, entryId: 'e1' }] };

describe('formatWait', () => {
  it.each([
    [59 * SECOND_MS, 'Just added'],
    [26 * MINUTE_MS, '26 min'],
  ])('formats %d ms since createdAt as "%s"', (now, expectedText) => {
    expect(formatWait(ENTRY, now)).toBe(expectedText);
  });
});

describe('getEntryNote', () => {
  const calledEntry = { ...ENTRY, status: 'called', calledAt: 0 };
  const callIn = { ...ENTRY, arrivalDeadlineAt: 60 * MINUTE_MS };

  it('gives nothing for an ordinary entry', () => {
    expect(getEntryNote(ENTRY, GUEST, 0)).toBeNull();
  });

  it('counts a call down from 10 minutes', () => {
    expect(getEntryNote(calledEntry, GUEST, 168 * SECOND_MS).text).toBe('Called, 7:12 left');
  });

  it('says that a call has timed out until the job returns it', () => {
    expect(getEntryNote(calledEntry, GUEST, 10 * MINUTE_MS).text).toBe('Call timed out');
  });

  it('marks a call-in as not here yet', () => {
    expect(getEntryNote(callIn, GUEST, 59 * MINUTE_MS).text).toBe('Not here yet');
  });

  it('marks a call-in as overdue at its deadline', () => {
    expect(getEntryNote(callIn, GUEST, 60 * MINUTE_MS).kind).toBe('overdue');
  });

  it('names the table of a seated guest', () => {
    expect(getEntryNote(ENTRY, { ...GUEST, seat: { tableLabel: 'T6' } }, 0).text).toBe(
      'playing at T6',
    );
  });

  it('names the other list of a guest', () => {
    const activeEntries = [
      ...GUEST.activeEntries,
      { entryId: 'e2', game: 'omaha', stakesLabel: '2/5' },
    ];

    expect(getEntryNote(ENTRY, { ...GUEST, activeEntries }, 0).text).toBe('also on Omaha 2/5');
  });
});
