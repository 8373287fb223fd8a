export const dealerCommands = {};

export const dealerQueries = {};

export const dealerJobs = {};
