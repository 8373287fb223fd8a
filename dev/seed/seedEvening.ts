import type { LocalBackend } from '../backend/LocalBackend';

import { setMinutesAgo, type Evening } from './evening';
import { seedDealers } from './seedDealers';
import { seedEngage } from './seedEngage';
import { seedGuestDetails } from './seedGuestDetails';
import { seedGuests } from './seedGuests';
import { seedAmendments, seedHistory } from './seedHistory';
import { seedOrganization } from './seedOrganization';
import { seedPrivacy } from './seedPrivacy';
import { seedTableLinks } from './seedTableLinks';
import { seedTables } from './seedTables';
import { seedTeam } from './seedTeam';
import { seedWaitlist } from './seedWaitlist';

const LIVE_STEPS = [
  seedTables,
  seedAmendments,
  seedGuestDetails,
  seedTeam,
  seedPrivacy,
  seedEngage,
  seedWaitlist,
  seedTableLinks,
  seedDealers,
];

/** Builds a busy evening in two venues. `emailTag` lets several seedings share the emulators. */
export async function seedEvening(backend: LocalBackend, emailTag = ''): Promise<Evening> {
  const evening = await seedOrganization(backend, emailTag);
  await seedGuests(evening);
  await seedHistory(evening);
  for (const seedStep of LIVE_STEPS) {
    setMinutesAgo(evening, 0);
    await seedStep(evening);
  }
  backend.setTime(null);
  return evening;
}
