export const seatRequestCommands = {};

export const seatRequestQueries = {};

export const seatRequestJobs = {};
