import type { DomainError } from '@floorcall/domain/errors/DomainError';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

interface CounterChanges {
  ref: DocumentReference<unknown>;
  amountsByField: Map<string, number>;
}

/**
 * Holds a transaction's writes until its handler has returned, so that a handler may read after
 * a step that writes. Reads never see buffered writes.
 */
export class WriteBuffer {
  /** The refusal to report if the commit fails because a claimed document exists. */
  claimError: DomainError | null = null;

  private readonly operations: ((transaction: Transaction) => void)[] = [];
  private readonly counterChangesByPath = new Map<string, CounterChanges>();
  private readonly requiredUpdateTimesByPath = new Map<string, Timestamp>();

  get hasPrecondition(): boolean {
    return this.requiredUpdateTimesByPath.size > 0;
  }

  set<Data>(ref: DocumentReference<Data>, data: NoInfer<Data>): void {
    this.operations.push((transaction) =>
      transaction.set(ref as DocumentReference, data as DocumentData),
    );
  }

  update<Data>(ref: DocumentReference<Data>, changes: Partial<NoInfer<Data>>): void {
    this.operations.push((transaction) => {
      const lastUpdateTime = this.requiredUpdateTimesByPath.get(ref.path);
      const precondition = lastUpdateTime ? { lastUpdateTime } : { exists: true };
      transaction.update(ref as DocumentReference, changes as DocumentData, precondition);
    });
  }

  /**
   * Makes an update or increment of `ref` fail if the document has changed since `updateTime`.
   * Unlike a lock, this delays no other transaction.
   */
  requireUnchanged(ref: DocumentReference<unknown>, updateTime: Timestamp): void {
    this.requiredUpdateTimesByPath.set(ref.path, updateTime);
  }

  delete(ref: DocumentReference<unknown>): void {
    this.operations.push((transaction) => transaction.delete(ref));
  }

  /** Creates a contested document without reading it, so that concurrent claims wait on no lock. */
  claim<Data>(ref: DocumentReference<Data>, data: NoInfer<Data>, claimError: DomainError): void {
    this.claimError = claimError;
    this.operations.push((transaction) =>
      transaction.create(ref as DocumentReference, data as DocumentData),
    );
  }

  /**
   * Adds to a counter without reading it. All changes to one document become one write.
   * `fieldPath` is dot-separated; a segment that holds user text must be escaped.
   */
  increment(ref: DocumentReference<unknown>, fieldPath: string, amount: number): void {
    const changes = this.counterChangesByPath.get(ref.path) ?? {
      ref,
      amountsByField: new Map<string, number>(),
    };
    changes.amountsByField.set(fieldPath, (changes.amountsByField.get(fieldPath) ?? 0) + amount);
    this.counterChangesByPath.set(ref.path, changes);
  }

  /** Returns the number of writes. */
  applyTo(transaction: Transaction): number {
    for (const { ref, amountsByField } of this.counterChangesByPath.values()) {
      const increments = [...amountsByField]
        .filter(([, amount]) => amount !== 0)
        .map(([fieldPath, amount]) => [fieldPath, FieldValue.increment(amount)] as const);
      if (increments.length > 0) this.update(ref, Object.fromEntries(increments));
    }
    for (const applyOperation of this.operations) applyOperation(transaction);
    return this.operations.length;
  }
}
