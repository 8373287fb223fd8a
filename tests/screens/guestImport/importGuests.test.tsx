import { DomainError } from '@floorcall/domain/errors/DomainError';
import { MAX_FILE_BYTES, MAX_ROWS_PER_CHUNK } from '@floorcall/domain/guestImport/limits';
import { screen } from '@testing-library/react-native';

import { createMemberList } from '../../support/guestImport';
import { launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

async function chooseFile(bytes: Buffer, byteCount = bytes.length) {
  const room = await createRoom(remoteAccounts);
  const { services } = await launchApp(await room.addStaff('manager'));
  const readBase64 = jest.fn().mockResolvedValue(bytes.toString('base64'));
  jest
    .mocked(services.files.pickFile)
    .mockResolvedValue({ name: 'members.csv', byteCount, readBase64 });
  await openTab('Guests');
  await pressControl('Import guests');
  await pressControl('Choose a file');
  return { services, readBase64 };
}

describe('importing guests', () => {
  it('refuses a file past the size limit without reading it', async () => {
    const { readBase64 } = await chooseFile(Buffer.from('Name'), MAX_FILE_BYTES + 1);

    expect(await screen.findByText(/over the limit of 10 MB/)).toBeOnTheScreen();
    expect(readBase64).not.toHaveBeenCalled();
  });

  it('repairs garbled names with another encoding', async () => {
    await chooseFile(Buffer.from('Name\nZoë Kim', 'latin1'));
    await screen.findByText('Garbled text in 1 row');

    await pressControl('Western (Windows)', 'radio');

    expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeOnTheScreen();
    expect(screen.getAllByText('Zoë Kim')).not.toHaveLength(0);
  });

  it('waits for the order of an ambiguous date', async () => {
    await chooseFile(Buffer.from('Name,DOB\nAna Ruiz,03/04/1990'));
    expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeDisabled();

    await pressControl('Day first', 'radio');

    expect(screen.getByText(/Apr 3, 1990/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
  });

  it('continues with the chunk that failed', async () => {
    const rowCount = MAX_ROWS_PER_CHUNK + 1;
    const { services } = await chooseFile(Buffer.from(createMemberList(rowCount)));
    const { executeCommand } = services.api;
    jest
      .spyOn(services.api, 'executeCommand')
      .mockImplementationOnce(executeCommand)
      .mockRejectedValueOnce(new DomainError('unreachable', 'the test dropped the request'));
    await pressControl(`Import ${rowCount} rows`);

    await pressControl('Continue import');

    expect(await screen.findByText('Every row was added')).toBeOnTheScreen();
  });
});
