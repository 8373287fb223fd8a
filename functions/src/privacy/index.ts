export const privacyCommands = {};

export const privacyQueries = {};

export const privacyJobs = {};
