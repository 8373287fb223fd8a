export const notificationCommands = {};

export const notificationQueries = {};

export const notificationJobs = {};
