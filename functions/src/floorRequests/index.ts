export const floorRequestCommands = {};

export const floorRequestQueries = {};

export const floorRequestJobs = {};
