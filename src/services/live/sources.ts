// A source describes a read as plain data. Equal descriptions share one listener and one stored copy.
import type { CompanyCollectionName, CompanyCollections } from '@vintem/domain';

export type FilterOperator = '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
type FilterValue = string | number | boolean | null | readonly (string | number)[];
type FieldName<Row> = (keyof Row & string) | `${keyof Row & string}.${string}`;

export type Filter<Row> = readonly [field: FieldName<Row>, operator: FilterOperator, value: FilterValue];

export interface QueryOptions<Row> {
  /** `false` items are skipped, so an optional filter reads `method !== null && ['method', '==', method]`. */
  where?: readonly (Filter<Row> | false)[];
  /** Ties are ordered by document ID, in the direction of the last field. */
  orderBy?: readonly (readonly [field: FieldName<Row>, direction: 'asc' | 'desc'])[];
  /** For `useLiveQuery`. Paged reads set their own limit. */
  limit?: number;
}

export interface Identified {
  id: string;
}

export interface DocumentSource<Row extends Identified> {
  kind: 'document';
  path: string;
  /** Never set: it carries the document type. */
  rowType?: Row;
}

export interface QuerySource<Row extends Identified> {
  kind: 'query';
  path: string;
  where: readonly (readonly [string, FilterOperator, FilterValue])[];
  orderBy: readonly (readonly [string, 'asc' | 'desc'])[];
  limit: number | null;
  /** Never set: it carries the document type. */
  rowType?: Row;
}

export interface UnitScope {
  companyId: string;
  /** Null is the whole company, which only an owner may read. */
  unitIds: readonly string[] | null;
}

export function buildDocument<Name extends CompanyCollectionName>(
  companyId: string,
  collection: Name,
  documentId: string,
): DocumentSource<CompanyCollections[Name]> {
  // An ID may come from a deep link, where a slash would change the path.
  return { kind: 'document', path: `companies/${companyId}/${collection}/${encodeURIComponent(documentId)}` };
}

/** For collections that are not divided by unit. */
export function buildQuery<Name extends CompanyCollectionName>(
  companyId: string,
  collection: Name,
  { where = [], orderBy = [], limit }: QueryOptions<CompanyCollections[Name]> = {},
): QuerySource<CompanyCollections[Name]> {
  return {
    kind: 'query',
    path: `companies/${companyId}/${collection}`,
    where: where.filter((filter) => filter !== false),
    orderBy,
    limit: limit ?? null,
  };
}

/** Adds the `unitId` filter that the rules require of managers and operators. */
export function buildUnitQuery<Name extends CompanyCollectionName>(
  { companyId, unitIds }: UnitScope,
  collection: Name,
  options: QueryOptions<CompanyCollections[Name]> = {},
): QuerySource<CompanyCollections[Name]> {
  const source = buildQuery(companyId, collection, options);
  if (unitIds === null) return source;

  const onlyUnitId = unitIds.length === 1 ? unitIds[0] : undefined;
  return { ...source, where: [onlyUnitId ? ['unitId', '==', onlyUnitId] : ['unitId', 'in', unitIds], ...source.where] };
}
