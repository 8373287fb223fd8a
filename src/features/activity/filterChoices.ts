import { ACTIVITY_KINDS } from '@floorcall/domain/activity/rules';
import type { ActivityFilter } from '@floorcall/domain/activity/types';
import type { CalendarDate } from '@floorcall/domain/time/types';

export type FilterField = keyof ActivityFilter;

/** A filter's value, with the text for its chip. */
export interface FilterChoice {
  value: string;
  label: string;
}

export interface FilterChoices extends Partial<Record<FilterField, FilterChoice>> {
  /** Without it, the log covers every day. */
  businessDate?: CalendarDate;
}

export const FILTER_FIELDS: FilterField[] = ['kind', 'actorUserId', 'guestId', 'tableId'];

export const FILTER_LABELS: Record<FilterField, string> = {
  kind: 'Kind',
  actorUserId: 'Staff',
  guestId: 'Guest',
  tableId: 'Table',
};

export function getActivityFilter(choices: FilterChoices): ActivityFilter {
  return {
    kind: ACTIVITY_KINDS.find((kind) => kind === choices.kind?.value),
    actorUserId: choices.actorUserId?.value,
    guestId: choices.guestId?.value,
    tableId: choices.tableId?.value,
  };
}
