import type { LiveResult } from '@/lib/queryResult';
import { createDocumentListener, createQueryListener, type Listener } from '@/services/live/listeners';
import type { DocumentSource, Identified, QuerySource } from '@/services/live/sources';

import { useLiveTarget } from './useLiveTarget';

type Source = DocumentSource<Identified> | QuerySource<Identified>;

function createListener(source: Source): Listener<unknown> {
  return source.kind === 'document' ? createDocumentListener(source) : createQueryListener(source);
}

/** Listens to a document (null if it does not exist) or a bounded query. A null source reads nothing. */
export function useLiveQuery<Row extends Identified>(source: DocumentSource<Row> | null): LiveResult<Row | null>;
export function useLiveQuery<Row extends Identified>(source: QuerySource<Row> | null): LiveResult<Row[]>;
export function useLiveQuery(source: Source | null): LiveResult<unknown> {
  return useLiveTarget(source, createListener);
}
