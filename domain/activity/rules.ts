import { ACTIVITY_ACTIONS_BY_KIND, type ActivityAction, type ActivityKind } from './types';

export const ACTIVITY_KINDS = Object.keys(ACTIVITY_ACTIONS_BY_KIND) as ActivityKind[];

export function getActivityKind(action: ActivityAction): ActivityKind {
  const actionsByKind: Record<ActivityKind, readonly ActivityAction[]> = ACTIVITY_ACTIONS_BY_KIND;
  const kind = ACTIVITY_KINDS.find((candidate) => actionsByKind[candidate].includes(action));
  if (!kind) throw new Error(`action ${action} has no ActivityKind`);
  return kind;
}

export const ACTIVITY_KIND_LABELS: Record<ActivityKind, string> = {
  seating: 'Seating',
  tables: 'Tables',
  waitlist: 'Waitlist',
  attendance: 'Attendance',
  guests: 'Guests',
  dealers: 'Dealers',
  requests: 'Floor requests',
  access: 'Staff access',
  engage: 'Events and campaigns',
  venue: 'Venue',
};
