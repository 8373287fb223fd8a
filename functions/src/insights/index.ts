export const insightCommands = {};

export const insightQueries = {};

export const insightJobs = {};
