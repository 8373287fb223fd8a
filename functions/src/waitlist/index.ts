export const waitlistCommands = {};

export const waitlistQueries = {};

export const waitlistJobs = {};
