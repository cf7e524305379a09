import type { DomainError } from '@vintem/domain';

/** What `QueryBoundary` needs. Live reads and `useOperationQuery` both return it. */
export interface QueryResult<Data> {
  /** Undefined until the server or the stored copy has answered. */
  data: Data | undefined;
  error: DomainError | null;
  refetch(): unknown;
}

export interface LiveResult<Data> extends QueryResult<Data> {
  /** False while `data` is a stored copy or the connection is down. */
  isLive: boolean;
  /** The listener has reported that it cannot reach the server. */
  isOutOfSync: boolean;
  /** When `data` was last known to match the server. */
  updatedAt: string | null;
  refetch(): void;
}

type CombinedData<Results> = {
  [Key in keyof Results]: Results[Key] extends LiveResult<infer Data> ? Data : never;
};

/** Merges named results into one that has data once all of them have. */
export function combineQueries<Results extends Record<string, LiveResult<unknown>>>(
  resultByName: Results,
): LiveResult<CombinedData<Results>> {
  const results = Object.values(resultByName);
  const dataByName = Object.fromEntries(Object.entries(resultByName).map(([name, result]) => [name, result.data]));

  return {
    // Object.fromEntries loses the type of each key.
    data: results.every((result) => result.data !== undefined) ? (dataByName as CombinedData<Results>) : undefined,
    error: results.find((result) => result.error !== null)?.error ?? null,
    isLive: results.every((result) => result.isLive),
    isOutOfSync: results.some((result) => result.isOutOfSync),
    updatedAt: results.flatMap((result) => result.updatedAt ?? []).sort()[0] ?? null,
    refetch: () => results.forEach((result) => result.refetch()),
  };
}
