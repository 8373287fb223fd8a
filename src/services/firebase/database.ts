import type { CollectionName, Documents } from '@floorcall/domain/collections';
import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type CollectionReference,
  type DocumentChange,
  type DocumentData,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { Database, DatabaseQuery, DatabaseSnapshot } from '../database';
import { applyTimeout } from '../timeout';

import { convertFirebaseError, rethrowFirebaseError } from './errors';

type DocumentMap = ReadonlyMap<string, DocumentData>;

function getCollectionRef(
  firestore: Firestore,
  { collection: name, parentPath }: DatabaseQuery,
): CollectionReference {
  return collection(firestore, parentPath ? `${parentPath}/${name}` : name);
}

function buildQuery(firestore: Firestore, description: DatabaseQuery): Query {
  return query(
    description.isCollectionGroup
      ? collectionGroup(firestore, description.collection)
      : getCollectionRef(firestore, description),
    ...(description.filters ?? []).map((filter) => where(...filter)),
    ...(description.orderBy ?? []).map((order) => orderBy(...order)),
    ...(description.startAfter ? [startAfter(...description.startAfter)] : []),
    ...(description.limit ? [limit(description.limit)] : []),
  );
}

function applyChanges(documents: DocumentMap, changes: DocumentChange[]): DocumentMap {
  if (changes.length === 0) return documents;
  const changedDocuments = new Map(documents);
  for (const change of changes) {
    const data = change.doc.data();
    if (change.type === 'removed') changedDocuments.delete(String(data.id));
    else changedDocuments.set(String(data.id), data);
  }
  return changedDocuments;
}

function listenToQuery(
  firestore: Firestore,
  description: DatabaseQuery,
  onNext: (snapshot: DatabaseSnapshot<DocumentData>) => void,
  onError: (error: unknown) => void,
): () => void {
  const options = { includeMetadataChanges: true };
  const { documentId } = description;
  if (documentId) {
    return onSnapshot(
      doc(getCollectionRef(firestore, description), documentId),
      options,
      (snapshot) => {
        const documents = new Map(snapshot.exists() ? [[documentId, snapshot.data()]] : []);
        onNext({ documents, isFromCache: snapshot.metadata.fromCache });
      },
      onError,
    );
  }
  let documents: DocumentMap = new Map();
  return onSnapshot(
    buildQuery(firestore, description),
    options,
    (snapshot) => {
      documents = applyChanges(documents, snapshot.docChanges());
      onNext({ documents, isFromCache: snapshot.metadata.fromCache });
    },
    onError,
  );
}

async function fetchDocuments(
  firestore: Firestore,
  description: DatabaseQuery,
): Promise<DocumentData[]> {
  if (description.documentId) {
    const snapshot = await getDocFromServer(
      doc(getCollectionRef(firestore, description), description.documentId),
    );
    return snapshot.exists() ? [snapshot.data()] : [];
  }
  const snapshot = await getDocsFromServer(buildQuery(firestore, description));
  return snapshot.docs.map((document) => document.data());
}

export function createDatabase(firestore: Firestore): Database {
  let pendingRestart: Promise<void> | null = null;
  const pendingFetchesByKey = new Map<string, Promise<unknown>>();

  /** Firestore answers a read with the result of an equal one in progress, which may predate a command. */
  async function fetchAfterEqualFetch(description: DatabaseQuery): Promise<DocumentData[]> {
    const key = JSON.stringify(description);
    const request = Promise.allSettled([pendingFetchesByKey.get(key)]).then(() =>
      fetchDocuments(firestore, description),
    );
    pendingFetchesByKey.set(key, request);
    try {
      return await request;
    } finally {
      if (pendingFetchesByKey.get(key) === request) pendingFetchesByKey.delete(key);
    }
  }
  return {
    listen<Name extends CollectionName>(
      description: DatabaseQuery<Name>,
      onNext: (snapshot: DatabaseSnapshot<Documents[Name]>) => void,
      onError: (error: unknown) => void,
    ) {
      return listenToQuery(
        firestore,
        description as DatabaseQuery,
        (snapshot) => onNext(snapshot as DatabaseSnapshot<Documents[Name]>),
        (error) => onError(convertFirebaseError(error)),
      );
    },
    async fetch<Name extends CollectionName>(description: DatabaseQuery<Name>) {
      const request = fetchAfterEqualFetch(description as DatabaseQuery).catch(
        rethrowFirebaseError,
      );
      return (await applyTimeout(request, 'unreachable')) as Documents[Name][];
    },
    restartNetwork() {
      // Overlapping restarts would enable the network twice, which breaks Firestore's client for good.
      pendingRestart ??= disableNetwork(firestore)
        .then(() => enableNetwork(firestore))
        .finally(() => (pendingRestart = null));
      return pendingRestart;
    },
  };
}
