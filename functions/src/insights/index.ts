import { correctAttendance } from './correctAttendance';
import { exportReport } from './exportReport';
import { getAttendanceRegister } from './getAttendanceRegister';
import { getInsights } from './getInsights';
import { getOrganizationInsights } from './getOrganizationInsights';
import { storeDailyStats } from './storeDailyStats';
import { voidAttendance } from './voidAttendance';

export const insightCommands = { correctAttendance, voidAttendance };

export const insightQueries = {
  exportReport,
  getAttendanceRegister,
  getInsights,
  getOrganizationInsights,
};

export const insightJobs = { storeDailyStats };
