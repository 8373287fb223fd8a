import { launchApp, openTab } from '../../support/phone';
import type { Room } from '../../support/room';

export async function openWaitlist(room: Room) {
  await launchApp(await room.addStaff('supervisor'));
  await openTab('Waitlist');
}
