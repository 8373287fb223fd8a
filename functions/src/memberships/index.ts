import { acceptInvite } from './acceptInvite';
import { cancelInvite } from './cancelInvite';
import { createInvite } from './createInvite';
import { getTeam } from './getTeam';
import { reissueInvite } from './reissueInvite';
import { revokeMembership } from './revokeMembership';
import { transferOwnership } from './transferOwnership';
import { updateMembership } from './updateMembership';

export const membershipCommands = {
  createInvite,
  reissueInvite,
  cancelInvite,
  acceptInvite,
  updateMembership,
  transferOwnership,
  revokeMembership,
};

export const membershipQueries = { getTeam };
