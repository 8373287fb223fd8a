export const floorRequestCommandSchemas = {};

export type FloorRequestCommandResults = Record<never, never>;

export const floorRequestQuerySchemas = {};

export type FloorRequestQueryResults = Record<never, never>;
