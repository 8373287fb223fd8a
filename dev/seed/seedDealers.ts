import type { Evening } from './evening';

export async function seedDealers(_evening: Evening): Promise<void> {}
