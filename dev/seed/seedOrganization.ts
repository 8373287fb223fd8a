import type { Role } from '@floorcall/domain/memberships/types';
import { getSearchWords } from '@floorcall/domain/text/normalize';
import { DAY_MS } from '@floorcall/domain/time/types';

import { addMember } from '../backend/account';
import type { LocalAccount, LocalBackend } from '../backend/LocalBackend';
import { TEST_LOGINS } from '../testLogins';

import { chooseEveningTimeZone } from './chooseEveningTimeZone';
import type { Evening, SeededVenue } from './evening';

/** The venues are this old, and have a history as long. */
export const HISTORY_DAY_COUNT = 36;

const NORTH_ROOM_DEALERS = [
  'Priya Nair',
  'Tomás Vega',
  'Wen Zhao',
  'Kofi Mensah',
  'Ivan Petrov',
  'Lucy Amari',
  'Noah Becker',
  'Jin Seo',
];
const RIVERSIDE_DEALERS = ['Elif Aydın', 'Ben Carter', 'Rosa Lindqvist'];

export async function seedOrganization(backend: LocalBackend, emailTag: string): Promise<Evening> {
  const now = Date.now();
  const timeZone = chooseEveningTimeZone(now);
  backend.setTime(now - HISTORY_DAY_COUNT * DAY_MS);

  function createEmail(localPart: string): string {
    return `${localPart}${emailTag}@example.com`;
  }

  function createAccount(displayName: string): Promise<LocalAccount> {
    return backend.createAccount({
      displayName,
      email: createEmail(String(getSearchWords(displayName)[0])),
    });
  }

  const owner = await createAccount(TEST_LOGINS.owner.displayName);
  const { organizationId } = await owner.executeCommand('createOrganization', {
    name: 'Harbor Card Rooms',
  });

  async function createMember(
    displayName: string,
    role: Role,
    venues: SeededVenue[],
  ): Promise<LocalAccount> {
    const account = await createAccount(displayName);
    await addMember(owner, account, {
      organizationId,
      role,
      venueIds: venues.map((venue) => venue.venueId),
    });
    return account;
  }

  async function createVenue(
    name: string,
    addressText: string,
    dealerNames: string[],
  ): Promise<SeededVenue> {
    const { venueId } = await owner.executeCommand('createVenue', {
      organizationId,
      name,
      timeZone,
      addressText,
    });
    const venue: SeededVenue = {
      venueId,
      timeZone,
      tableIdsByLabel: {},
      guestIds: [],
      unusedGuestIds: [],
      dealers: [],
    };
    for (const dealerName of dealerNames)
      venue.dealers.push(await createMember(dealerName, 'dealer', [venue]));
    return venue;
  }

  const northRoom = await createVenue('North Room', '210 Dock Street', NORTH_ROOM_DEALERS);
  const riverside = await createVenue('Riverside', '8 Mill Lane', RIVERSIDE_DEALERS);
  const accounts = {
    owner,
    manager: await createMember(TEST_LOGINS.manager.displayName, 'manager', [northRoom, riverside]),
    supervisor: await createMember(TEST_LOGINS.supervisor.displayName, 'supervisor', [northRoom]),
    dealer: await createMember(TEST_LOGINS.dealer.displayName, 'dealer', [northRoom]),
  };
  northRoom.dealers.unshift(accounts.dealer);
  return { backend, now, organizationId, accounts, northRoom, riverside, createEmail };
}
