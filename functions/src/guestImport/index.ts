import { decodeGuestFile } from './decodeGuestFile';
import { importGuests } from './importGuests';

export const guestImportCommands = { importGuests };

export const guestImportQueries = { decodeGuestFile };
