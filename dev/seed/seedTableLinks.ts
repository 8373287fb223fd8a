import type { Evening } from './evening';

export async function seedTableLinks(_evening: Evening): Promise<void> {}
