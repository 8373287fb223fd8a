export const seatRequestCommandSchemas = {};

export type SeatRequestCommandResults = Record<never, never>;

export const seatRequestQuerySchemas = {};

export type SeatRequestQueryResults = Record<never, never>;
