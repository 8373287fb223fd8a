import { FLOOR_REQUEST_LABELS, type FloorRequestType } from '@floorcall/domain/floorRequests/types';
import type { Table } from '@floorcall/domain/tables/types';
import { formatCount } from '@floorcall/domain/text/format';

import type { Tone } from '../../theme/colors';

export interface TableStatus {
  label: string;
  tone: Tone;
}

export function describeTableStatus(table: Table, seatedCount: number): TableStatus {
  if (table.status === 'closed') return { label: 'Closed', tone: 'textSecondary' };
  if (table.status === 'breaking') return { label: 'Breaking', tone: 'warning' };
  const emptyCount = table.maxSeats - seatedCount;
  if (emptyCount <= 0) return { label: 'Full', tone: 'textSecondary' };
  return { label: `${formatCount(emptyCount, 'seat')} open`, tone: 'success' };
}

const REQUEST_STATUS_LABELS: Record<FloorRequestType, string> = {
  ...FLOOR_REQUEST_LABELS,
  callFloor: 'Floor called',
  break: 'Dealer break',
  other: 'Request',
};

export function describeRequestStatus(type: FloorRequestType): TableStatus {
  return { label: REQUEST_STATUS_LABELS[type], tone: 'danger' };
}
