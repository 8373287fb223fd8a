import type { GuestFields } from '@floorcall/domain/guests/api';
import { getMemberNumberId } from '@floorcall/domain/guests/rules';
import { getGuestIdentity, isSameIdentity } from '@floorcall/domain/guests/search';
import type { Guest, GuestIdentity } from '@floorcall/domain/guests/types';

import { createRandomMemberNo, generateMemberNo, getReservationRef } from '../guests/memberNumbers';
import type { VenueContext } from '../pipeline/context';

import { loadGuestsByIdentity } from './identityReads';

type DirectoryEntry = GuestIdentity & Pick<Guest, 'id' | 'memberNo'>;

async function loadGuestsByMemberNo(context: VenueContext, memberNos: string[]): Promise<Guest[]> {
  const { reader, refs } = context;
  const reservations = await reader.getAll(
    [...new Set(memberNos)].map((memberNo) => getReservationRef(context, memberNo)),
  );
  return reader.getAll(reservations.map(({ guestId }) => refs.guests.doc(guestId)));
}

/**
 * The guests that a chunk's rows may repeat. A transaction cannot read its own writes, so the
 * guests that the chunk adds are tracked here too.
 */
export class GuestDirectory {
  private constructor(
    private readonly context: VenueContext,
    private readonly entries: DirectoryEntry[],
    /** Candidates whose reservations are already read, which saves a round trip per row. */
    private readonly candidateMemberNos: string[],
  ) {}

  static async load(context: VenueContext, rows: GuestFields[]): Promise<GuestDirectory> {
    const memberNos = rows.flatMap(({ memberNo }) => memberNo || []);
    const identities = rows.filter(({ memberNo }) => !memberNo).map(getGuestIdentity);
    const candidateMemberNos = identities.map(createRandomMemberNo);
    const guests = await Promise.all([
      loadGuestsByMemberNo(context, [...memberNos, ...candidateMemberNos]),
      loadGuestsByIdentity(context, identities),
    ]);
    return new GuestDirectory(context, guests.flat(), candidateMemberNos);
  }

  findByMemberNo(memberNo: string): DirectoryEntry | undefined {
    const reservationId = getMemberNumberId(memberNo);
    return this.entries.find((entry) => getMemberNumberId(entry.memberNo) === reservationId);
  }

  findByIdentity(identity: GuestIdentity): DirectoryEntry | undefined {
    return this.entries.find((entry) => isSameIdentity(entry, identity));
  }

  addEntry(entry: DirectoryEntry): void {
    this.entries.push(entry);
  }

  async takeUnusedMemberNo(): Promise<string> {
    const memberNo = this.candidateMemberNos.pop() ?? (await generateMemberNo(this.context));
    return this.findByMemberNo(memberNo) ? this.takeUnusedMemberNo() : memberNo;
  }
}
