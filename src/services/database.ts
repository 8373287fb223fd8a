import type { CollectionName, Documents } from '@floorcall/domain/collections';

type FieldName<Name extends CollectionName> = {
  [Key in Name]: keyof Documents[Key] & string;
}[Name];
type FilterOperator = '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** A read as plain data, so that equal queries can share a listener. */
export interface DatabaseQuery<
  Name extends CollectionName = CollectionName,
  Field = FieldName<Name>,
> {
  collection: Name;
  /** The path of the parent document, such as `venues/a1b2`. */
  parentPath?: string;
  /** Reads this one document. */
  documentId?: string;
  /** Reads every collection of this name. */
  isCollectionGroup?: boolean;
  filters?: readonly (readonly [Field, FilterOperator, unknown])[];
  orderBy?: readonly (readonly [Field, 'asc' | 'desc'])[];
  /** The `orderBy` values of the previous page's last document. */
  startAfter?: readonly unknown[];
  limit?: number;
}

export interface DatabaseSnapshot<Data> {
  /** By `id`. The map and each document keep their identity until they change. */
  documents: ReadonlyMap<string, Data>;
  isFromCache: boolean;
}

/** Errors are DomainErrors. */
export interface Database {
  /** Only the ListenerRegistry calls this. An error ends the listener. */
  listen<Name extends CollectionName>(
    query: DatabaseQuery<Name>,
    onSnapshot: (snapshot: DatabaseSnapshot<Documents[Name]>) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Reads from the server, never from the cache. */
  fetch<Name extends CollectionName>(query: DatabaseQuery<Name>): Promise<Documents[Name][]>;
  /** Drops the connection and opens a new one. */
  restartNetwork(): Promise<void>;
}

export function createVenueQuery<Name extends CollectionName>(
  venueId: string,
  collection: Name,
  options: Omit<DatabaseQuery<Name>, 'collection' | 'parentPath'> = {},
): DatabaseQuery<Name> {
  return { collection, parentPath: `venues/${venueId}`, ...options };
}
