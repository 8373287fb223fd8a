import type { FileService } from '../../services/files';
import { getServerTime } from '../../stores/clockStore';

/** Opens the share sheet with `data` as an indented JSON file. */
export function shareExport(files: FileService, baseName: string, data: object): Promise<void> {
  const exportedAt = new Date(getServerTime()).toISOString();
  return files.shareFile({
    name: `${baseName}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ exportedAt, ...data }, null, 2),
  });
}
