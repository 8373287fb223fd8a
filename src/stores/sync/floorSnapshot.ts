import { EMPTY_FLOOR, type Floor } from '@floorcall/domain/floor/types';
import type { EpochMs } from '@floorcall/domain/time/types';
import * as yup from 'yup';

import { getSnapshotKey, readStoredJson, writeStoredJson } from './userStorage';

const FLOOR_SNAPSHOT_VERSION = 1;
const PART_NAMES = Object.keys(EMPTY_FLOOR) as (keyof Floor)[];

/** Each collection has its own key, since Android cannot read a value over 2 MB. */
interface SnapshotPart {
  version: number;
  savedAt: EpochMs;
  documents: { id: string }[];
}

export interface FloorSnapshot extends Floor {
  savedAt: EpochMs;
}

const partSchema = yup
  .object({
    version: yup.number().oneOf([FLOOR_SNAPSHOT_VERSION]).required(),
    savedAt: yup.number().required(),
    documents: yup
      .array()
      .required()
      .test((documents: ({ id?: unknown } | null)[] = []) =>
        documents.every((document) => typeof document?.id === 'string'),
      ),
  })
  .required();

/** Fields that are not written to the device. */
const REDACTED_FIELDS: Partial<Record<keyof Floor, object>> = {
  guests: { phone: null, phoneKey: null, birthDate: null, searchPrefixes: [] },
  floorRequests: { note: '' },
};

export function getFloorKeyPrefix(userId: string, venueId: string): string {
  return getSnapshotKey(userId, `floors/${venueId}/`);
}

export function saveFloorSnapshot(
  userId: string,
  venueId: string,
  floor: Floor,
  savedAt: EpochMs,
): Promise<void> {
  return writeStoredJson(
    PART_NAMES.map((name) => {
      const documents = [...floor[name].values()].map((document) => ({
        ...document,
        ...REDACTED_FIELDS[name],
      }));
      const part: SnapshotPart = { version: FLOOR_SNAPSHOT_VERSION, savedAt, documents };
      return [getFloorKeyPrefix(userId, venueId) + name, part];
    }),
  );
}

/** Resolves to null unless every part is readable. */
export async function loadFloorSnapshot(
  userId: string,
  venueId: string,
): Promise<FloorSnapshot | null> {
  const snapshot = { ...EMPTY_FLOOR, savedAt: 0 };
  for (const name of PART_NAMES) {
    const part = await readStoredJson<SnapshotPart>(
      getFloorKeyPrefix(userId, venueId) + name,
      partSchema,
    );
    if (!part) return null;
    const documents = new Map(part.documents.map((document) => [document.id, document]));
    Object.assign(snapshot, { [name]: documents, savedAt: part.savedAt });
  }
  return snapshot;
}
