import type { EpochMs } from '../time/types';

export const FLOOR_REQUEST_TYPES = [
  'callFloor',
  'playerChange',
  'break',
  'chips',
  'other',
] as const;
export type FloorRequestType = (typeof FLOOR_REQUEST_TYPES)[number];

export const FLOOR_REQUEST_LABELS: Record<FloorRequestType, string> = {
  callFloor: 'Call floor',
  playerChange: 'Player change',
  break: 'Break',
  chips: 'Chip runner',
  other: 'Other',
};

export const UNRESOLVED_REQUEST_STATUSES = ['open', 'acknowledged'] as const;

export interface FloorRequest {
  id: string;
  venueId: string;
  tableId: string;
  tableLabel: string;
  raisedBy: string;
  type: FloorRequestType;
  note: string;
  /** The seat that a `playerChange` request names. */
  seatNo: number | null;
  /** Who held `seatNo` when the request was raised. */
  guestId: string | null;
  status: 'open' | 'acknowledged' | 'resolved';
  createdAt: EpochMs;
  acknowledgedAt: EpochMs | null;
  acknowledgedBy: string | null;
  /** Null once the request is resolved, or the account of `acknowledgedBy` is deleted. */
  acknowledgedByName: string | null;
  resolvedAt: EpochMs | null;
  /** Only `handled` is a response by floor staff. */
  resolution: 'handled' | 'withdrawn' | 'tableClosed' | null;
}
