export const playerCommandSchemas = {};

export type PlayerCommandResults = Record<never, never>;

export const playerQuerySchemas = {};

export type PlayerQueryResults = Record<never, never>;
