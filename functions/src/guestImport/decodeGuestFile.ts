import iconv from 'iconv-lite';

import type { VenueQuery } from '../pipeline/definitions';

/** Runs on the server because Hermes decodes only UTF-8. The file is not stored. */
export const decodeGuestFile: VenueQuery<'decodeGuestFile'> = {
  permission: 'manageVenue',
  execute: (_context, { contentBase64, encoding }) => ({
    text: iconv.decode(Buffer.from(contentBase64, 'base64'), encoding),
  }),
};
