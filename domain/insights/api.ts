export const insightCommandSchemas = {};

export type InsightCommandResults = Record<never, never>;

export const insightQuerySchemas = {};

export type InsightQueryResults = Record<never, never>;
