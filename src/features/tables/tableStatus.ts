import type { FloorRequest, FloorRequestType } from '@floorcall/domain/floorRequests/types';
import type { Table } from '@floorcall/domain/tables/types';
import { formatCount } from '@floorcall/domain/text/format';

import type { Tone } from '../../theme/colors';

export interface TableStatus {
  label: string;
  /** Replaces `label` on a narrow tile. */
  shortLabel?: string;
  tone: Tone;
}

export function describeTableStatus(table: Table, seatedCount: number): TableStatus {
  if (table.status === 'closed') return { label: 'Closed', tone: 'textSecondary' };
  if (table.status === 'breaking') return { label: 'Breaking', tone: 'warning' };
  const emptyCount = table.maxSeats - seatedCount;
  if (emptyCount <= 0) return { label: 'Full', tone: 'textSecondary' };
  return {
    label: `${formatCount(emptyCount, 'seat')} open`,
    shortLabel: `${emptyCount} open`,
    tone: 'success',
  };
}

const LABELS_BY_REQUEST_TYPE: Record<FloorRequestType, Omit<TableStatus, 'tone'>> = {
  callFloor: { label: 'Floor called', shortLabel: 'Floor call' },
  playerChange: { label: 'Player change', shortLabel: 'Player' },
  break: { label: 'Dealer break', shortLabel: 'Relief' },
  chips: { label: 'Chip runner', shortLabel: 'Chips' },
  other: { label: 'Request' },
};

/** A request stops looking urgent once somebody is on the way. */
export function describeRequestStatus({ type, status }: FloorRequest): TableStatus {
  return { ...LABELS_BY_REQUEST_TYPE[type], tone: status === 'open' ? 'danger' : 'info' };
}
