export const campaignCommands = {};

export const campaignQueries = {};

export const campaignJobs = {};
