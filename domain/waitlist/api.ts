export const waitlistCommandSchemas = {};

export type WaitlistCommandResults = Record<never, never>;

export const waitlistQuerySchemas = {};

export type WaitlistQueryResults = Record<never, never>;
