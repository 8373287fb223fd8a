export const dealerCommandSchemas = {};

export type DealerCommandResults = Record<never, never>;

export const dealerQuerySchemas = {};

export type DealerQueryResults = Record<never, never>;
