import type { EpochMs } from '@floorcall/domain/time/types';
import * as yup from 'yup';

import type { DealerWorkspace } from '../dealerStore';

import { documentSchema, getSnapshotKey, readStoredJson, writeStoredJson } from './userStorage';

const DEALER_SNAPSHOT_VERSION = 1;

interface DealerSnapshot extends DealerWorkspace {
  version: number;
  savedAt: EpochMs;
}

const snapshotSchema = yup
  .object({
    version: yup.number().oneOf([DEALER_SNAPSHOT_VERSION]).required(),
    savedAt: yup.number().required(),
    shift: documentSchema.nullable(),
    table: documentSchema.nullable(),
    seats: yup.array(documentSchema).required().nullable(),
  })
  .required();

export function getDealerKey(userId: string, venueId: string): string {
  return getSnapshotKey(userId, `dealer/${venueId}`);
}

export function saveDealerSnapshot(
  userId: string,
  venueId: string,
  { shift, table, seats }: DealerWorkspace,
  savedAt: EpochMs,
): Promise<void> {
  const snapshot: DealerSnapshot = {
    version: DEALER_SNAPSHOT_VERSION,
    savedAt,
    shift,
    table,
    seats,
  };
  return writeStoredJson([[getDealerKey(userId, venueId), snapshot]]);
}

export function loadDealerSnapshot(
  userId: string,
  venueId: string,
): Promise<DealerSnapshot | null> {
  return readStoredJson<DealerSnapshot>(getDealerKey(userId, venueId), snapshotSchema);
}
