import { advanceRotation } from './advanceRotation';
import { assignDealer, unassignDealer } from './assignments';
import { endDealerBreak, resumeShift, startDealerBreak } from './dealerBreaks';
import { deleteRotation } from './deleteRotation';
import { restoreDealerAssignment } from './restoreDealerAssignment';
import { saveRotation } from './saveRotation';
import { endDealerShift, endShift, startShift } from './shifts';

export const dealerCommands = {
  startShift,
  endShift,
  resumeShift,
  endDealerShift,
  assignDealer,
  unassignDealer,
  restoreDealerAssignment,
  startDealerBreak,
  endDealerBreak,
  saveRotation,
  deleteRotation,
  advanceRotation,
};
