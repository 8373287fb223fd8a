export const eventCommandSchemas = {};

export type EventCommandResults = Record<never, never>;

export const eventQuerySchemas = {};

export type EventQueryResults = Record<never, never>;
