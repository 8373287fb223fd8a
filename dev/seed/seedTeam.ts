import type { Evening } from './evening';

export async function seedTeam(_evening: Evening): Promise<void> {}
