import { addWaitlistEntries } from './addWaitlistEntries';
import { callWaitlistEntry, cancelWaitlistCall } from './calls';
import { expireCalls } from './expireCalls';
import { getWaitEstimates } from './getWaitEstimates';
import { removeWaitlistEntry } from './removeWaitlistEntry';
import { reorderWaitlistEntry } from './reorderWaitlistEntry';
import { restoreWaitlistEntry } from './restoreWaitlistEntry';
import { startGame } from './startGame';

export const waitlistCommands = {
  addWaitlistEntries,
  callWaitlistEntry,
  cancelWaitlistCall,
  removeWaitlistEntry,
  restoreWaitlistEntry,
  reorderWaitlistEntry,
  startGame,
};

export const waitlistQueries = { getWaitEstimates };

export const waitlistJobs = { expireCalls };
