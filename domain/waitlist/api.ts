import { guestInputSchema } from '../guests/api';
import { gameStakesSchema, tableFieldsSchema } from '../tables/api';
import { MAX_SEATS } from '../tables/rules';
import { booleanSchema, createListSchema, idSchema, venueInputSchema } from '../validation/fields';

import { MAX_ENTRIES_PER_GUEST, type WaitEstimate } from './types';

const entryInputSchema = venueInputSchema.shape({ entryId: idSchema });

export const waitlistCommandSchemas = {
  addWaitlistEntries: guestInputSchema.shape({
    waitlistKeys: createListSchema(gameStakesSchema.required(), MAX_ENTRIES_PER_GUEST).min(
      1,
      'Choose at least one list.',
    ),
    isCallIn: booleanSchema,
  }),
  callWaitlistEntry: entryInputSchema,
  cancelWaitlistCall: entryInputSchema,
  removeWaitlistEntry: entryInputSchema,
  restoreWaitlistEntry: entryInputSchema,
  /** `previousEntryId` is the entry to follow, or null for the head of the list. */
  reorderWaitlistEntry: entryInputSchema.shape({ previousEntryId: idSchema.nullable().defined() }),
  startGame: venueInputSchema.concat(tableFieldsSchema).shape({
    entryIds: createListSchema(idSchema, MAX_SEATS).min(1, 'Choose at least one player.'),
    retainedEntryIds: createListSchema(idSchema, MAX_SEATS * MAX_ENTRIES_PER_GUEST).optional(),
  }),
};

export interface WaitlistCommandResults {
  addWaitlistEntries: { entryIds: string[] };
  startGame: { tableId: string };
}

export const waitlistQuerySchemas = {
  getWaitEstimates: venueInputSchema,
};

export interface WaitlistQueryResults {
  getWaitEstimates: { estimates: WaitEstimate[] };
}
