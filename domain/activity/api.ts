export const activityCommandSchemas = {};

export type ActivityCommandResults = Record<never, never>;

export const activityQuerySchemas = {};

export type ActivityQueryResults = Record<never, never>;
