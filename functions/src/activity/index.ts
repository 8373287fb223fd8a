import { exportActivityLog } from './exportActivityLog';
import { getActivityLog } from './getActivityLog';
import { getActivityStaff } from './getActivityStaff';

export const activityQueries = { exportActivityLog, getActivityLog, getActivityStaff };
