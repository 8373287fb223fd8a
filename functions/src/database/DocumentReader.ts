import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

/** Billable Firestore operations. */
export interface Usage {
  readCount: number;
  writeCount: number;
}

const INDEX_ENTRIES_PER_READ = 1000;

/**
 * Reads typed documents and counts the reads. Each document is fetched by id once, so a handler
 * pays nothing for one that the pipeline prefetched.
 */
export class DocumentReader {
  private readonly documentsByPath = new Map<string, DocumentData | undefined>();
  private readonly updateTimesByPath = new Map<string, Timestamp | undefined>();

  /** Without `transaction`, reads take no locks and may be outdated by the time of a write. */
  constructor(
    private readonly firestore: Firestore,
    private readonly usage: Usage,
    private readonly transaction?: Transaction,
  ) {}

  /** Fetches the documents in one round trip. */
  async prefetch(refs: readonly DocumentReference<unknown>[]): Promise<void> {
    const missingRefs = refs.filter(
      (ref) => !this.documentsByPath.has(ref.path),
    ) as DocumentReference[];
    if (missingRefs.length === 0) return;
    const snapshots = await (this.transaction
      ? this.transaction.getAll(...missingRefs)
      : this.firestore.getAll(...missingRefs));
    this.usage.readCount += snapshots.length;
    for (const snapshot of snapshots) {
      this.documentsByPath.set(snapshot.ref.path, snapshot.data());
      this.updateTimesByPath.set(snapshot.ref.path, snapshot.updateTime);
    }
  }

  /** Identifies the version of a document that this reader has fetched. */
  getUpdateTime(ref: DocumentReference<unknown>): Timestamp {
    const updateTime = this.updateTimesByPath.get(ref.path);
    if (!updateTime) throw new Error(`${ref.path} is missing or was not fetched`);
    return updateTime;
  }

  async get<Data>(ref: DocumentReference<Data>): Promise<Data | undefined> {
    const [document] = await this.getAll([ref]);
    return document;
  }

  /** Returns the documents that exist, in the order of `refs`. */
  async getAll<Data>(refs: readonly DocumentReference<Data>[]): Promise<Data[]> {
    await this.prefetch(refs);
    return refs
      .map((ref) => this.documentsByPath.get(ref.path) as Data | undefined)
      .filter((document) => document !== undefined);
  }

  /** In a transaction a query locks a range, so frequent commands read by id instead. */
  async query<Data>(query: Query<Data>): Promise<Data[]> {
    const snapshot = await (this.transaction ? this.transaction.get(query) : query.get());
    this.usage.readCount += Math.max(1, snapshot.size);
    return snapshot.docs.map((document) => document.data());
  }

  async count(query: Query<unknown>): Promise<number> {
    const aggregate = query.count();
    const snapshot = await (this.transaction ? this.transaction.get(aggregate) : aggregate.get());
    const { count } = snapshot.data();
    this.usage.readCount += Math.max(1, Math.ceil(count / INDEX_ENTRIES_PER_READ));
    return count;
  }
}
