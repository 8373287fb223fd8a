import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';

import { getLocalAddress } from '../../dev/emulatorConfig';

const SIGN_IN_SECONDS = 1_800_000_000;
const HOUR_MS = 3_600_000;

function buildMembership(userId: string, role: string, fields = {}) {
  const membership = {
    userId,
    role,
    organizationId: 'harbor',
    venueIds: ['north'],
    status: 'active',
    revokedAt: null,
    ...fields,
  };
  return [`memberships/${membership.organizationId}_${userId}`, membership] as const;
}

/** Each key is also that caller's user id. */
const MEMBERSHIPS = {
  owner: buildMembership('owner', 'owner', { venueIds: [] }),
  manager: buildMembership('manager', 'manager'),
  supervisor: buildMembership('supervisor', 'supervisor'),
  dealer: buildMembership('dealer', 'dealer'),
  otherDealer: buildMembership('otherDealer', 'dealer'),
  otherVenue: buildMembership('otherVenue', 'manager', { venueIds: ['riverside'] }),
  otherOrganization: buildMembership('otherOrganization', 'owner', { organizationId: 'rival' }),
  revoked: buildMembership('revoked', 'manager', { status: 'revoked', revokedAt: 1 }),
  // Invited again after a revocation, but still holding the token from before it.
  outdatedToken: buildMembership('outdatedToken', 'manager', {
    revokedAt: SIGN_IN_SECONDS * 1000 + HOUR_MS,
  }),
};

const CALLER_NAMES = [...Object.keys(MEMBERSHIPS), 'player', 'signedOut'];

let environment: RulesTestEnvironment;
const firestoresByCaller = new Map<string, Firestore>();

export function getFirestoreAs(callerName: string) {
  return firestoresByCaller.get(callerName);
}

export async function writeWithoutRules(documentsByPath: Record<string, object>) {
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documentsByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
    );
  });
}

/** Tries `operation` as every caller, and returns the names of those whom the rules allowed. */
export async function getAllowedCallers(operation: (firestore: Firestore) => Promise<unknown>) {
  const allowedNames = [];
  for (const callerName of CALLER_NAMES) {
    try {
      await operation(getFirestoreAs(callerName));
      allowedNames.push(callerName);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedNames;
}

beforeAll(async () => {
  setLogLevel('silent');
  const { host, ports } = getLocalAddress();
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  for (const name of CALLER_NAMES) {
    const token = { email: `${name}@example.com`, auth_time: SIGN_IN_SECONDS };
    const context =
      name === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(name, token);
    firestoresByCaller.set(name, context.firestore());
  }
  await writeWithoutRules({
    ...Object.fromEntries(Object.values(MEMBERSHIPS)),
    'venues/north': { organizationId: 'harbor' },
    'venues/riverside': { organizationId: 'harbor' },
  });
});

afterAll(() => environment.cleanup());
