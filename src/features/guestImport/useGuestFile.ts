import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkFileSize } from '@floorcall/domain/guestImport/limits';
import { parseSpreadsheet } from '@floorcall/domain/guestImport/spreadsheet';
import type { FileEncoding, Spreadsheet } from '@floorcall/domain/guestImport/types';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import type { FileService } from '../../services/files';
import { useServices } from '../../services/services';
import { useVenue } from '../../stores/sessionStore';

/** Android's file providers report a CSV file under any of these. */
const MIME_TYPES = [
  'text/*',
  'text/csv',
  'text/plain',
  'text/tab-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

interface SourceFile {
  name: string;
  contentBase64: string;
}

export interface GuestFile {
  source: SourceFile | null;
  encoding: FileEncoding;
  /** Null until `source` has been read in `encoding`. */
  spreadsheet: Spreadsheet | null;
  isLoading: boolean;
  error: unknown;
  errorMessage: string | null;
  chooseFile: () => unknown;
  /** Reads the same file again. */
  chooseEncoding: (encoding: FileEncoding) => unknown;
}

function rethrowAsUnreadable(cause: unknown): never {
  throw new DomainError('importFileUnreadable', `reading the picked file failed: ${String(cause)}`);
}

/** Resolves to null if the user cancels. A file past the size limit is refused unread. */
async function pickSourceFile(files: FileService): Promise<SourceFile | null> {
  const file = await files.pickFile(MIME_TYPES).catch(rethrowAsUnreadable);
  if (!file) return null;
  throwIfRefused(checkFileSize(file.byteCount));
  return { name: file.name, contentBase64: await file.readBase64().catch(rethrowAsUnreadable) };
}

/** Picks a file, has the server decode it, and splits it into cells. */
export function useGuestFile(): GuestFile {
  const { api, files } = useServices();
  const venueId = useVenue().id;
  const [source, setSource] = useState<SourceFile | null>(null);
  const [encoding, setEncoding] = useState<FileEncoding>('utf-8');
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);

  async function decodeFile(file: SourceFile | null, fileEncoding: FileEncoding): Promise<void> {
    if (!file) return;
    setSource(file);
    setEncoding(fileEncoding);
    setSpreadsheet(null);
    const { text } = await api.executeQuery('decodeGuestFile', {
      venueId,
      contentBase64: file.contentBase64,
      encoding: fileEncoding,
    });
    setSpreadsheet(parseSpreadsheet(text));
  }

  const load = useAction((runTask: () => Promise<void>) => runTask(), { errorDisplay: 'inline' });
  return {
    source,
    encoding,
    spreadsheet,
    isLoading: load.isPending,
    error: load.error,
    errorMessage: load.errorMessage,
    chooseFile: () => load.execute(async () => decodeFile(await pickSourceFile(files), 'utf-8')),
    chooseEncoding: (chosenEncoding) => load.execute(() => decodeFile(source, chosenEncoding)),
  };
}
