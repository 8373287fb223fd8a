import { acceptInvite } from './acceptInvite';
import { createInvite } from './createInvite';

export const membershipCommands = { createInvite, acceptInvite };

export const membershipQueries = {};

export const membershipJobs = {};
