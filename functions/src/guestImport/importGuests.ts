import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { parseImportRow } from '@floorcall/domain/guestImport/parseRow';
import type { RowIssue } from '@floorcall/domain/guestImport/types';
import type { GuestFields } from '@floorcall/domain/guests/api';
import { checkRestrictedMatch } from '@floorcall/domain/guests/restrictions';
import { getGuestIdentity } from '@floorcall/domain/guests/search';
import type { Guest } from '@floorcall/domain/guests/types';

import { registerGuest } from '../guests/createGuest';
import { createMemberNoInUseError } from '../guests/memberNumbers';
import { getRestrictedGuestsQuery } from '../guests/restrictedMatches';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { GuestDirectory } from './GuestDirectory';

/**
 * Adds the row's guest, or returns why not. A member number identifies a row that has one; name,
 * phone and birth date together identify any other. A match of a restricted guest is left for the
 * manager to register by hand, since nobody looks at each row of a file.
 */
async function importGuest(
  context: VenueWriteContext,
  fields: GuestFields,
  directory: GuestDirectory,
  restrictedGuests: Guest[],
): Promise<Omit<RowIssue, 'rowNumber'> | null> {
  const identity = getGuestIdentity(fields);
  const match = fields.memberNo
    ? directory.findByMemberNo(fields.memberNo)
    : directory.findByIdentity(identity);
  if (match?.nameKey === identity.nameKey) {
    return { outcome: 'skipped', cause: `Already registered as member ${match.memberNo}.` };
  }
  const refusal = match
    ? createMemberNoInUseError(match.memberNo, match.id)
    : checkRestrictedMatch(identity, restrictedGuests, context.venue.timeZone, context.now);
  if (refusal) return { outcome: 'refused', cause: getErrorMessage(refusal) };

  const memberNo = fields.memberNo || (await directory.takeUnusedMemberNo());
  directory.addEntry({ ...identity, memberNo, id: await registerGuest(context, fields, memberNo) });
  return null;
}

/** Imports one chunk of a file. A bad row is reported and does not stop the others. */
export const importGuests: VenueCommand<'importGuests'> = {
  permission: 'manageVenue',
  async execute(context, { rows, dateOrder = null }) {
    const { lockFreeReader, now, refs, venue } = context;
    const parsedRows = rows.map((row) => ({
      rowNumber: row.rowNumber,
      ...parseImportRow(row, dateOrder, venue, now),
    }));
    const validFields = parsedRows.flatMap((row) => ('fields' in row ? row.fields : []));
    const restrictedGuests = await lockFreeReader.query(getRestrictedGuestsQuery(refs));
    const directory = await GuestDirectory.load(context, validFields);

    const issues: RowIssue[] = [];
    for (const row of parsedRows) {
      const issue =
        'fields' in row
          ? await importGuest(context, row.fields, directory, restrictedGuests)
          : { outcome: 'refused' as const, cause: row.cause };
      if (issue) issues.push({ rowNumber: row.rowNumber, ...issue });
    }

    const addedCount = rows.length - issues.length;
    const result = { addedCount, issues };
    if (addedCount === 0) return { result, activity: null };
    return {
      result,
      activity: {
        action: 'guestsImported',
        targetId: venue.id,
        details: { itemCount: addedCount },
      },
    };
  },
};
