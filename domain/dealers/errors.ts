import type { ErrorMessages } from '../errors/types';

export const dealerErrorMessages = {
  shiftInAnotherVenue: ({ venueName }) => `You’re on duty at ${venueName}. Clock off there first.`,
  dealerOffDuty: 'That dealer isn’t on duty here. Ask them to clock on, or pick another dealer.',
  dealerAtAnotherTable: ({ name, label }) =>
    `${name} is dealing ${label}. Confirm the move, or pick another dealer.`,
  assignmentNotRestorable: ({ label }) =>
    `It’s too late to undo that. Check who is dealing ${label}, and assign a dealer if it needs one.`,
  rotationNotFound: 'That rotation was deleted. Create a new one from Dealers.',
  rotationLimitReached: ({ limit }) =>
    `A venue can have up to ${limit} rotations. Delete one you no longer use.`,
  rotationNameInUse: ({ name }) =>
    `There is already a rotation called ${name}. Choose another name.`,
  rotationWithoutTable: 'A rotation needs a table. Add at least one.',
  rotationStepRepeated: 'A table can be in a rotation only once. Remove the repeat.',
  tableInAnotherRotation: ({ label, name }) =>
    `${label} is already in ${name}. Take it out of that rotation first.`,
  breakStepUnavailable: 'That break was just filled or removed. Check the rotation and try again.',
  rotationAlreadyAdvanced: 'Someone else just made this push. Check the rotation before the next.',
  rotationWithoutMoves:
    'Nobody would move. Assign a dealer or open a table in this rotation first.',
} satisfies ErrorMessages;
