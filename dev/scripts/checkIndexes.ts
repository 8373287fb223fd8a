import { readFile, rm } from 'node:fs/promises';

import declaredIndexes from '../../firestore.indexes.json';
import { runScript } from '../../scripts/processes';
import { getLocalAddress, PROJECT_ID, TEST_PROJECTS_PATH } from '../emulatorConfig';

// The emulator enforces no index, but reports the ones that queries needed. Run this after the tests.

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** Queries with only equality filters. Firestore answers them by merging single-field indexes. */
const EQUALITY_ONLY_QUERIES = [
  'activityLog: action, guestIds',
  'attendance: checkOutAt, isVoided',
  'dealerShifts: clockOffAt, userId',
  'floorRequests: raisedBy, status',
  'floorRequests: status, tableId',
  'guests: birthDate, nameKey, phoneKey',
  'guests: nameKey, restriction.type',
  'memberships: invitedEmail, organizationId, status',
  'memberships: invitedEmail, userId',
  'memberships: organizationId, role, status',
  'memberships: organizationId, status',
  'privacyRequests: organizationId, status',
  'seatRequests: playerAppUserId, status',
];

function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldTexts = fields.map(
    (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  return `${collectionGroup} ${queryScope} (${fieldTexts.join(', ')})`;
}

async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const { host, ports } = getLocalAddress();
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = (await response.json()) as {
    reports?: { index: Index & { name: string } }[];
  };
  return reports.map(({ index }) => ({
    collectionGroup: String(index.name.split('/').at(-3)),
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

function isAvailable(index: Index): boolean {
  const { collectionGroup, queryScope, fields } = index;
  const [firstField, secondField] = fields;
  if (!firstField) return true;
  if (secondField) {
    const fieldPaths = fields.map((field) => field.fieldPath).sort();
    return (
      EQUALITY_ONLY_QUERIES.includes(`${collectionGroup}: ${fieldPaths.join(', ')}`) ||
      (declaredIndexes.indexes as Index[]).map(describeIndex).includes(describeIndex(index))
    );
  }
  // An override replaces a field's automatic indexes, which cover collection scope only.
  const override = declaredIndexes.fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup && candidate.fieldPath === firstField.fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (entry) => entry.queryScope === queryScope && entry.order === firstField.order,
  );
}

runScript(async () => {
  // The flag creates the file, which only function tests write.
  const testProjectIds = (await readFile(TEST_PROJECTS_PATH, { encoding: 'utf8', flag: 'a+' }))
    .split('\n')
    .filter(Boolean);
  const usedIndexes = new Map<string, Index>();
  for (const projectId of new Set([PROJECT_ID, ...testProjectIds])) {
    for (const index of await fetchUsedIndexes(projectId))
      usedIndexes.set(describeIndex(index), index);
  }
  const missingIndexes = [...usedIndexes.values()]
    .filter((index) => !isAvailable(index))
    .map(describeIndex);
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks these indexes:\n${missingIndexes.sort().join('\n')}`,
    );
  }
  await rm(TEST_PROJECTS_PATH);
  console.log(`All ${usedIndexes.size} indexes that the tests used are available.`);
});
