import { setMinutesAgo, type Evening } from './evening';

const MINUTES_PER_DAY = 24 * 60;

/** Leaves one pending invite in the North Room, and an expired one at Riverside. */
export async function seedTeam(evening: Evening): Promise<void> {
  const { accounts, organizationId, northRoom, riverside } = evening;
  setMinutesAgo(evening, 9 * MINUTES_PER_DAY);
  await accounts.manager.executeCommand('createInvite', {
    organizationId,
    email: evening.createEmail('theo'),
    role: 'supervisor',
    venueIds: [riverside.venueId],
  });
  setMinutesAgo(evening, MINUTES_PER_DAY);
  await accounts.manager.executeCommand('createInvite', {
    organizationId,
    email: evening.createEmail('noor'),
    role: 'dealer',
    venueIds: [northRoom.venueId],
  });
}
