import { releasePushToken } from './releasePushToken';

export const notificationCommands = { releasePushToken };

export const notificationQueries = {};

export const notificationJobs = {};
