import { MAX_ROWS_PER_CHUNK } from '@floorcall/domain/guestImport/limits';
import type { FileEncoding } from '@floorcall/domain/guestImport/types';
import iconv from 'iconv-lite';

import { readDocuments } from '../../support/documents';
import { createMemberList, importText, prepareImport } from '../../support/guestImport';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

async function decodeFile({ owner, venueId }: TestRoom, bytes: Buffer, encoding: FileEncoding) {
  const input = { venueId, contentBase64: bytes.toString('base64'), encoding };
  return (await owner.executeQuery('decodeGuestFile', input)).text;
}

describe('decodeGuestFile', () => {
  it.each([
    ['utf-8', 'Zoë Kim'],
    ['utf-16', 'Zoë Kim'],
    ['windows-1252', 'Zoë O’Neill'],
    ['windows-1251', 'Иван Петров'],
    ['shift_jis', '田中 恵子'],
  ] as const)('decodes %s, without a byte order mark', async (encoding, text) => {
    const room = await createTestRoom();

    const bytes = iconv.encode(text, encoding, { addBOM: true });

    expect(await decodeFile(room, bytes, encoding)).toBe(text);
  });

  it.each([
    ['windows-1252', 'utf-8'],
    ['utf-8', 'windows-1252'],
  ] as const)('leads to a refusal when %s is read as %s', async (savedAs, readAs) => {
    const room = await createTestRoom();
    const text = await decodeFile(room, iconv.encode('Name\nZoë Kim', savedAs), readAs);

    expect(await importText(room, text)).toMatchObject({
      addedCount: 0,
      issues: [{ rowNumber: 2, cause: expect.stringContaining('garbled') }],
    });
  });
});

describe('importGuests', () => {
  it('registers each field of a row', async () => {
    const room = await createTestRoom();

    await importText(
      room,
      'Name;Card;Mobile;DOB;Notes\nRuiz, Ana;0042;415 555 0100;27.04.1990;VIP',
    );

    expect(await readDocuments(room.refs.guests)).toMatchObject([
      {
        firstName: 'Ana',
        lastName: 'Ruiz',
        memberNo: '0042',
        phone: '415 555 0100',
        birthDate: '1990-04-27',
        hasPrivateNote: true,
      },
    ]);
  });

  it('reports a refused row and adds the others', async () => {
    const room = await createTestRoom();

    const report = await importText(room, 'Name,DOB\nKid Young,2020-01-01\nAna Ruiz,');

    expect(report).toMatchObject({
      addedCount: 1,
      issues: [{ rowNumber: 2, outcome: 'refused', cause: expect.stringContaining('18 or older') }],
    });
  });

  it.each([true, false])(
    'skips every row of a second import (hasMemberNumbers %s)',
    async (hasMemberNumbers) => {
      const room = await createTestRoom();
      const text = `${createMemberList(70, { hasMemberNumbers })}\nKen,Ito,,`;
      await importText(room, text);

      const report = await importText(room, text);

      expect(report.issues.filter((issue) => issue.outcome === 'skipped')).toHaveLength(71);
      expect(await readDocuments(room.refs.guests)).toHaveLength(71);
    },
  );

  it('adds only the rest after an interruption', async () => {
    const room = await createTestRoom();
    const text = createMemberList(MAX_ROWS_PER_CHUNK + 10);
    const [firstInput] = prepareImport(text);
    await room.owner.executeCommand('importGuests', { venueId: room.venueId, ...firstInput });

    expect((await importText(room, text)).addedCount).toBe(10);
  });

  it('adds each guest once when two imports overlap', async () => {
    const room = await createTestRoom();
    const text = 'Name,Phone\nAna Ruiz,415 555 0100\nKen Ito,';

    await Promise.all([importText(room, text), importText(room, text)]);

    expect(await readDocuments(room.refs.guests)).toHaveLength(2);
  });

  it.each([
    ['with', 'Name,Member no\nAna Ruiz,7\nANA RUIZ,7'],
    ['without', 'Name,Phone\nAna Ruiz,415 555 0100\nANA RUIZ,(415) 555-0100'],
  ])('skips a repeated row %s a member number', async (_title, text) => {
    const room = await createTestRoom();

    expect((await importText(room, text)).issues).toMatchObject([
      { rowNumber: 3, outcome: 'skipped' },
    ]);
  });

  it('skips registered guests who have many others between them', async () => {
    const room = await createTestRoom();
    const text = 'Name,Phone\nAl Abe,\nZoe Yun,415 555 0100';
    await importText(room, text);
    await importText(room, createMemberList(10));

    expect((await importText(room, text)).addedCount).toBe(0);
  });

  it('skips registered guests whose names JavaScript and Firestore order differently', async () => {
    const room = await createTestRoom();
    const text = 'Name\n𠮷田 明\n﨑山 恵';
    await importText(room, text);

    expect((await importText(room, text)).addedCount).toBe(0);
  });

  it('adds namesakes whose phones differ', async () => {
    const room = await createTestRoom();
    await room.createGuest({ firstName: 'Ana', lastName: 'Ruiz', phone: '415 555 0100' });

    expect((await importText(room, 'Name,Phone\nAna Ruiz,415 555 0101')).addedCount).toBe(1);
  });

  it('refuses the member number of another guest', async () => {
    const room = await createTestRoom();
    await room.createGuest({ memberNo: '7' });

    expect((await importText(room, 'Name,Member no\nKen Ito,7')).issues).toMatchObject([
      { outcome: 'refused', cause: expect.stringContaining('belongs to another guest') },
    ]);
  });

  it('refuses a second record of a restricted guest', async () => {
    const { owner, venueId, createGuest } = await createTestRoom();
    const guestId = await createGuest({ firstName: 'Ken', lastName: 'Ito', phone: '4155550100' });
    await owner.executeCommand('restrictGuest', { venueId, guestId, type: 'barred' });

    const report = await importText({ owner, venueId }, 'Name,Card,Phone\nKen Ito,7,4155550100');

    expect(report.issues).toMatchObject([{ cause: expect.stringContaining('barred') }]);
  });

  it('logs how many guests it added', async () => {
    const room = await createTestRoom();

    await importText(room, createMemberList(3));

    expect(await room.readActivity('guestsImported')).toMatchObject([
      { details: { itemCount: 3 } },
    ]);
  });

  it('reads and writes no more for a chunk when the venue has many namesakes', async () => {
    const room = await createTestRoom();
    const text = 'Name,Card,Phone\nAna Ruiz,A,4155550100\nAna Ruiz,,4155550101';
    await importText(room, text);
    const initialUsage = room.backend.lastUsage;
    await importText(room, createMemberList(100));

    await importText(room, 'Name,Card,Phone\nAna Ruiz,B,4155550102\nAna Ruiz,,4155550103');

    expect(room.backend.lastUsage.readCount).toBeLessThanOrEqual(initialUsage.readCount);
    expect(room.backend.lastUsage.writeCount).toBe(initialUsage.writeCount);
  });
});
