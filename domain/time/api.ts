import type { EpochMs } from './types';
import { emptyInputSchema } from '../validation/fields';

export const timeQuerySchemas = { getServerTime: emptyInputSchema };

export interface TimeQueryResults {
  getServerTime: { serverTime: EpochMs };
}
