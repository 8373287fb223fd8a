export const guestImportCommands = {};

export const guestImportQueries = {};

export const guestImportJobs = {};
