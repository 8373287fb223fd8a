import type { DocumentReference, Query } from 'firebase-admin/firestore';

export async function readDocument<Data>(ref: DocumentReference<Data>) {
  return (await ref.get()).data();
}

export async function readDocuments<Data>(query: Query<Data>) {
  return (await query.get()).docs.map((document) => document.data());
}
