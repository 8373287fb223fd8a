import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { phoneFiles } from '../../../src/services/phone/phoneFiles';

// The system's dialogs are replaced here; jest-expo provides an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { name: 'register.csv', mimeType: 'text/csv', content: 'Guest\r\nSofía Marín' };
const MAIL = { recipient: 'noor@example.com', subject: 'Your invite', body: 'ABCD' };

function readSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri).text();
}

afterEach(() => jest.clearAllMocks());

describe('sharing on a phone', () => {
  it('opens the share sheet with the file’s name and type', async () => {
    await phoneFiles.shareFile(REPORT);

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/register\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('writes the content to the shared file', async () => {
    await phoneFiles.shareFile(REPORT);

    expect(await readSharedFile()).toBe(REPORT.content);
  });

  it('replaces an earlier file of the same name', async () => {
    await phoneFiles.shareFile(REPORT);

    await phoneFiles.shareFile({ ...REPORT, content: 'Guest' });

    expect(await readSharedFile()).toBe('Guest');
  });

  it('shares text without a file', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await phoneFiles.shareText('ABCD');

    expect(share).toHaveBeenCalledWith({ message: 'ABCD' });
  });
});

describe('mail on a phone', () => {
  it('fills in the mail composer', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);

    await phoneFiles.composeMail(MAIL);

    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: [MAIL.recipient],
      subject: MAIL.subject,
      body: MAIL.body,
    });
  });

  it('resolves to false without a mail account', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);

    expect(await phoneFiles.composeMail(MAIL)).toBe(false);
  });
});

describe('picking a file on a phone', () => {
  it('reads the size and bytes of the chosen file', async () => {
    const file = new File(Paths.cache, 'guests.csv');
    file.create();
    file.write('Name');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'guests.csv', uri: file.uri, lastModified: 0 }],
    });

    const pickedFile = await phoneFiles.pickFile(['text/csv']);

    expect(pickedFile).toMatchObject({ name: 'guests.csv', byteCount: 4 });
    expect(await pickedFile.readBase64()).toBe(btoa('Name'));
  });

  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneFiles.pickFile(['text/csv'])).toBeNull();
  });
});
