import { randomUUID } from 'node:crypto';

import type { CommandInput } from '@floorcall/domain/api';
import type { Role } from '@floorcall/domain/memberships/types';

import { addMember, type Account, type AccountFields } from '../../dev/backend/account';

export interface AccountFactory<TestAccount extends Account> {
  createAccount(fields: AccountFields): Promise<TestAccount>;
}

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates an account that belongs to no organization. */
export function createAccount<TestAccount extends Account>(
  factory: AccountFactory<TestAccount>,
  displayName = 'Robin Vale',
) {
  return factory.createAccount({ email: createUniqueEmail(), displayName });
}

/** Creates an organization with one venue through the real commands, and factories for what goes in it. */
export async function createRoom<TestAccount extends Account>(
  factory: AccountFactory<TestAccount>,
  venueFields: Partial<CommandInput<'createVenue'>> = {},
) {
  const owner = await createAccount(factory, 'Alex Moreau');
  const { organizationId } = await owner.executeCommand('createOrganization', {
    name: 'Harbor Card Rooms',
  });

  async function createVenue(fields: Partial<CommandInput<'createVenue'>> = {}) {
    const defaults = {
      name: 'Riverside',
      timeZone: 'America/New_York',
      addressText: '210 Dock Street',
    };
    return (await owner.executeCommand('createVenue', { organizationId, ...defaults, ...fields }))
      .venueId;
  }

  const venueId = await createVenue({ name: 'North Room', ...venueFields });
  let tableCount = 0;

  async function addStaff(role: Role, { displayName = 'Maya Singh', venueIds = [venueId] } = {}) {
    const account = await createAccount(factory, displayName);
    return {
      ...account,
      membershipId: await addMember(owner, account, { organizationId, role, venueIds }),
    };
  }

  /** Opens T1, T2, ... as Hold'em 1/2 with 9 seats. */
  async function openTable(fields: Partial<CommandInput<'openTable'>> = {}) {
    tableCount += 1;
    const defaults = {
      label: `T${tableCount}`,
      game: 'holdem',
      stakesLabel: '1/2',
      maxSeats: 9,
    } as const;
    return (await owner.executeCommand('openTable', { venueId, ...defaults, ...fields })).tableId;
  }

  async function createGuest(fields: Partial<CommandInput<'createGuest'>> = {}) {
    return (
      await owner.executeCommand('createGuest', {
        venueId,
        firstName: 'Ana',
        lastName: 'Ruiz',
        ...fields,
      })
    ).guestId;
  }

  async function seatNewGuest(
    tableId: string,
    seatNo: number,
    fields: Partial<CommandInput<'createGuest'>> = {},
  ) {
    const guestId = await createGuest(fields);
    await owner.executeCommand('seatGuest', { venueId, guestId, tableId, seatNo });
    return guestId;
  }

  return {
    organizationId,
    venueId,
    owner,
    createVenue,
    addStaff,
    openTable,
    createGuest,
    seatNewGuest,
  };
}

export type Room<TestAccount extends Account = Account> = Awaited<
  ReturnType<typeof createRoom<TestAccount>>
>;
