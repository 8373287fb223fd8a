import { emptyInputSchema } from '../validation/fields';

import type { EpochMs } from './types';

export const timeQuerySchemas = { getServerTime: emptyInputSchema };

export interface TimeQueryResults {
  getServerTime: { serverTime: EpochMs };
}
