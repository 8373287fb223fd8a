import type { Evening } from './evening';

export async function seedHistory(_evening: Evening): Promise<void> {}
