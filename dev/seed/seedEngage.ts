import type { Evening } from './evening';

export async function seedEngage(_evening: Evening): Promise<void> {}
