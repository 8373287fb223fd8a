export const guestImportCommandSchemas = {};

export type GuestImportCommandResults = Record<never, never>;

export const guestImportQuerySchemas = {};

export type GuestImportQueryResults = Record<never, never>;
