import type { CollectionReference } from 'firebase-admin/firestore';

import type { LocalBackend } from '../../dev/backend/LocalBackend';

type PathAndContent = [path: string, content: string];

/** `listDocuments` includes deleted documents that still have subcollections. */
async function readCollection(collection: CollectionReference): Promise<PathAndContent[]> {
  const documents = await Promise.all(
    (await collection.listDocuments()).map(async (ref) => {
      const [snapshot, subcollections] = await Promise.all([ref.get(), ref.listCollections()]);
      const descendants = (await Promise.all(subcollections.map(readCollection))).flat();
      const document: PathAndContent = [ref.path, JSON.stringify(snapshot.data())];
      return snapshot.exists ? [document, ...descendants] : descendants;
    }),
  );
  return documents.flat();
}

/** The path of every document, in any collection, whose path or content holds one of `texts`. */
export async function findDocumentsContaining(backend: LocalBackend, texts: string[]) {
  const collections = await backend.dependencies.firestore.listCollections();
  const documents = (await Promise.all(collections.map(readCollection))).flat();
  return documents
    .filter((document) =>
      texts.some((text) => document.join().toLowerCase().includes(text.toLowerCase())),
    )
    .map(([path]) => path);
}
