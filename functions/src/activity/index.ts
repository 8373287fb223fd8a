export const activityCommands = {};

export const activityQueries = {};

export const activityJobs = {};
