export const privacyCommandSchemas = {};

export type PrivacyCommandResults = Record<never, never>;

export const privacyQuerySchemas = {};

export type PrivacyQueryResults = Record<never, never>;
