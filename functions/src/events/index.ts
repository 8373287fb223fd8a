export const eventCommands = {};

export const eventQueries = {};

export const eventJobs = {};
