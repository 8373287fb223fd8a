import type { Evening } from './evening';

export async function seedGuestDetails(_evening: Evening): Promise<void> {}
