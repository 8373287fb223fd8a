import { splitIntoChunks } from '@floorcall/domain/arrays/splitIntoChunks';
import { MAX_ROWS_PER_QUERY } from '@floorcall/domain/guestImport/limits';
import { getIdentitySortKey } from '@floorcall/domain/guests/search';
import type { Guest, GuestIdentity } from '@floorcall/domain/guests/types';
import { Filter } from 'firebase-admin/firestore';

import type { VenueContext } from '../pipeline/context';

/** Bounds the reads that a range spends on guests whom no row names. */
const MAX_RANGE_READS_PER_IDENTITY = 3;

/** Firestore orders strings by their UTF-8 bytes, and JavaScript does not. */
function compareInIndexOrder(first: GuestIdentity, second: GuestIdentity): number {
  return Buffer.from(getIdentitySortKey(first)).compare(Buffer.from(getIdentitySortKey(second)));
}

/** The guests from the first to the last of `identities` in index order. Null if they are too many. */
async function findGuestsInRange(
  { reader, refs }: VenueContext,
  identities: readonly GuestIdentity[],
): Promise<Guest[] | null> {
  const sortedIdentities = [...identities].sort(compareInIndexOrder);
  const [first] = sortedIdentities;
  const last = sortedIdentities.at(-1);
  if (!first || !last) return [];

  const limit = identities.length * MAX_RANGE_READS_PER_IDENTITY;
  const guests = await reader.query(
    refs.guests
      .orderBy('nameKey')
      .orderBy('phoneKey')
      .startAt(first.nameKey, first.phoneKey)
      .endAt(last.nameKey, last.phoneKey)
      .limit(limit),
  );
  return guests.length < limit ? guests : null;
}

/** Filters on the whole identity, so that a common name does not read all its namesakes. */
async function loadMatchingGuests(
  { reader, refs }: VenueContext,
  identities: readonly GuestIdentity[],
): Promise<Guest[]> {
  const filters = identities.map(({ nameKey, phoneKey, birthDate }) =>
    Filter.and(
      Filter.where('nameKey', '==', nameKey),
      Filter.where('phoneKey', '==', phoneKey),
      Filter.where('birthDate', '==', birthDate),
    ),
  );
  const results = await Promise.all(
    splitIntoChunks(filters, MAX_ROWS_PER_QUERY).map((alternatives) =>
      reader.query(refs.guests.where(Filter.or(...alternatives))),
    ),
  );
  return results.flat();
}

/**
 * Includes every guest who has one of `identities`. The rows of a large file arrive sorted, so one
 * short range of the index covers a chunk. Rows that lie far apart take one lookup each.
 */
export async function loadGuestsByIdentity(
  context: VenueContext,
  identities: readonly GuestIdentity[],
): Promise<Guest[]> {
  return (await findGuestsInRange(context, identities)) ?? loadMatchingGuests(context, identities);
}
