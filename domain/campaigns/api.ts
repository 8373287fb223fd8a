import type { InferType } from 'yup';

import { publicationShape } from '../engage/schemas';
import {
  booleanSchema,
  createIntegerSchema,
  createMultilineTextSchema,
  createObjectSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

import { MAX_MIN_VISITS, MAX_WINDOW_DAYS } from './rules';
import type { EligibleGuestPage, PlayerCampaign } from './types';

export const MAX_MESSAGE_LENGTH = 500;

const ruleSchema = createObjectSchema({
  minVisits: createIntegerSchema(1, MAX_MIN_VISITS),
  windowDays: createIntegerSchema(1, MAX_WINDOW_DAYS),
}).required();

const cursorSchema = createObjectSchema({
  guestId: idSchema,
  visitCount: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
});

export const campaignMessageSchema =
  createMultilineTextSchema(MAX_MESSAGE_LENGTH).required('Enter a message.');

export const campaignFieldsSchema = createObjectSchema({
  ...publicationShape,
  message: campaignMessageSchema,
  rule: ruleSchema,
});

export type CampaignFields = InferType<typeof campaignFieldsSchema>;

const campaignInputSchema = venueInputSchema.shape({ campaignId: idSchema });
const saveInputSchema = campaignFieldsSchema.shape({ shouldPublish: booleanSchema });

export const campaignCommandSchemas = {
  createCampaign: venueInputSchema.concat(saveInputSchema),
  updateCampaign: campaignInputSchema.concat(saveInputSchema),
  publishCampaign: campaignInputSchema,
  endCampaign: campaignInputSchema,
  deleteCampaign: campaignInputSchema,
};

export interface CampaignCommandResults {
  createCampaign: { campaignId: string };
}

export const campaignQuerySchemas = {
  getEligibleGuests: venueInputSchema.shape({
    rule: ruleSchema,
    cursor: cursorSchema.nullable().optional().default(undefined),
  }),
  getPlayerCampaigns: venueInputSchema,
};

export interface CampaignQueryResults {
  getEligibleGuests: EligibleGuestPage;
  getPlayerCampaigns: { campaigns: PlayerCampaign[] };
}
