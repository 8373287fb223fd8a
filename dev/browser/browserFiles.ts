import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, SharedFile } from '../../src/services/files';

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

/** A browser has no share sheet or mail composer, so whatever is shared is downloaded. */
export const browserFiles: FileService = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: true })).assets?.[0];
    if (!asset) return null;
    const dataUrl = asset.base64 ?? asset.uri;
    return {
      name: asset.name,
      byteCount: asset.size ?? 0,
      readBase64: () => Promise.resolve(dataUrl.slice(dataUrl.indexOf(',') + 1)),
    };
  },
  shareFile: downloadFile,
  shareText: (content) => downloadFile({ name: 'message.txt', mimeType: 'text/plain', content }),
  composeMail: () => Promise.resolve(false),
};
