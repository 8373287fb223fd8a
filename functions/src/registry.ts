import { activityQueries } from './activity';
import { attendanceCommands, attendanceJobs } from './attendance';
import { campaignCommands, campaignJobs, campaignQueries } from './campaigns';
import { dealerCommands } from './dealers';
import { eventCommands, eventJobs, eventQueries } from './events';
import { floorRequestCommands } from './floorRequests';
import { guestImportCommands, guestImportQueries } from './guestImport';
import { guestCommands, guestQueries } from './guests';
import { insightCommands, insightJobs, insightQueries } from './insights';
import { membershipCommands, membershipQueries } from './memberships';
import { notificationCommands } from './notifications';
import type { CommandRegistry, QueryRegistry, ScheduledJob } from './pipeline/definitions';
import { playerQueries } from './players';
import { privacyCommands, privacyJobs, privacyQueries } from './privacy';
import { seatingCommands } from './seating';
import { seatRequestCommands } from './seatRequests';
import { tableCommands } from './tables';
import { getServerTime } from './time/getServerTime';
import { venueCommands } from './venues';
import { waitlistCommands, waitlistJobs, waitlistQueries } from './waitlist';

export const commandRegistry: CommandRegistry = {
  ...attendanceCommands,
  ...campaignCommands,
  ...dealerCommands,
  ...eventCommands,
  ...floorRequestCommands,
  ...guestImportCommands,
  ...guestCommands,
  ...insightCommands,
  ...membershipCommands,
  ...notificationCommands,
  ...privacyCommands,
  ...seatRequestCommands,
  ...seatingCommands,
  ...tableCommands,
  ...venueCommands,
  ...waitlistCommands,
};

export const queryRegistry: QueryRegistry = {
  ...activityQueries,
  ...campaignQueries,
  ...eventQueries,
  ...guestImportQueries,
  ...guestQueries,
  ...insightQueries,
  ...membershipQueries,
  ...playerQueries,
  ...privacyQueries,
  ...waitlistQueries,
  getServerTime,
};

export const scheduledJobs: Record<string, ScheduledJob> = {
  ...attendanceJobs,
  ...campaignJobs,
  ...eventJobs,
  ...insightJobs,
  ...privacyJobs,
  ...waitlistJobs,
};
