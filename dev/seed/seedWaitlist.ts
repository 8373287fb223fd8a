import type { Evening } from './evening';

export async function seedWaitlist(_evening: Evening): Promise<void> {}
