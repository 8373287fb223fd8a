import { ACTIVITY_KINDS } from '@floorcall/domain/activity/rules';
import type { ActivityFilter } from '@floorcall/domain/activity/types';

export type FilterField = keyof ActivityFilter;

/** A filter's value, with the text for its chip. */
export interface FilterChoice {
  value: string;
  label: string;
}

export type FilterChoices = Partial<Record<FilterField, FilterChoice>>;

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
