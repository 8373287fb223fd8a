import { activityCommands, activityJobs, activityQueries } from './activity';
import { attendanceCommands, attendanceJobs, attendanceQueries } from './attendance';
import { campaignCommands, campaignJobs, campaignQueries } from './campaigns';
import { dealerCommands, dealerJobs, dealerQueries } from './dealers';
import { eventCommands, eventJobs, eventQueries } from './events';
import { floorRequestCommands, floorRequestJobs, floorRequestQueries } from './floorRequests';
import { guestImportCommands, guestImportJobs, guestImportQueries } from './guestImport';
import { guestCommands, guestJobs, guestQueries } from './guests';
import { insightCommands, insightJobs, insightQueries } from './insights';
import { membershipCommands, membershipJobs, membershipQueries } from './memberships';
import { notificationCommands, notificationJobs, notificationQueries } from './notifications';
import type { CommandRegistry, QueryRegistry, ScheduledJob } from './pipeline/definitions';
import { playerCommands, playerJobs, playerQueries } from './players';
import { privacyCommands, privacyJobs, privacyQueries } from './privacy';
import { seatingCommands, seatingJobs, seatingQueries } from './seating';
import { seatRequestCommands, seatRequestJobs, seatRequestQueries } from './seatRequests';
import { tableCommands, tableJobs, tableQueries } from './tables';
import { getServerTime } from './time/getServerTime';
import { venueCommands, venueJobs, venueQueries } from './venues';
import { waitlistCommands, waitlistJobs, waitlistQueries } from './waitlist';

export const commandRegistry: CommandRegistry = {
  ...activityCommands,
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
  ...playerCommands,
  ...privacyCommands,
  ...seatRequestCommands,
  ...seatingCommands,
  ...tableCommands,
  ...venueCommands,
  ...waitlistCommands,
};

export const queryRegistry: QueryRegistry = {
  ...activityQueries,
  ...attendanceQueries,
  ...campaignQueries,
  ...dealerQueries,
  ...eventQueries,
  ...floorRequestQueries,
  ...guestImportQueries,
  ...guestQueries,
  ...insightQueries,
  ...membershipQueries,
  ...notificationQueries,
  ...playerQueries,
  ...privacyQueries,
  ...seatRequestQueries,
  ...seatingQueries,
  ...tableQueries,
  ...venueQueries,
  ...waitlistQueries,
  getServerTime,
};

export const scheduledJobs: Record<string, ScheduledJob> = {
  ...activityJobs,
  ...attendanceJobs,
  ...campaignJobs,
  ...dealerJobs,
  ...eventJobs,
  ...floorRequestJobs,
  ...guestImportJobs,
  ...guestJobs,
  ...insightJobs,
  ...membershipJobs,
  ...notificationJobs,
  ...playerJobs,
  ...privacyJobs,
  ...seatRequestJobs,
  ...seatingJobs,
  ...tableJobs,
  ...venueJobs,
  ...waitlistJobs,
};
