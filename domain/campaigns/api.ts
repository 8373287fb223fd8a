export const campaignCommandSchemas = {};

export type CampaignCommandResults = Record<never, never>;

export const campaignQuerySchemas = {};

export type CampaignQueryResults = Record<never, never>;
