export const playerCommands = {};

export const playerQueries = {};

export const playerJobs = {};
