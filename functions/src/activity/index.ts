import { exportActivityLog } from './exportActivityLog';
import { getActivityLog } from './getActivityLog';
import { getActivityStaff } from './getActivityStaff';

export const activityCommands = {};

export const activityQueries = { exportActivityLog, getActivityLog, getActivityStaff };

export const activityJobs = {};
