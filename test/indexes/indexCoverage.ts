export interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

export interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    ttl?: boolean;
    indexes: (Partial<IndexField> & { queryScope: string })[];
  }[];
}

// Firestore merges indexes that end in the same sort, so a list needs one index per filter, not one per combination.
const SORT_FIELDS = ['occurredAt', 'createdAt', 'updatedAt', 'at', 'dueDate'];

function describeIndex({ collectionGroup, queryScope, fields }: Index) {
  return `${collectionGroup} ${queryScope} (${fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`).join(', ')})`;
}

/** The two-field indexes that together serve a filtered list; the index itself for any other query. */
function splitIndex(index: Index): Index[] {
  const sortField = index.fields.at(-1);
  const isList =
    index.queryScope === 'COLLECTION' && index.fields.length > 2 && SORT_FIELDS.includes(sortField?.fieldPath ?? '');
  if (!sortField || !isList) return [index];
  return index.fields.slice(0, -1).map((filterField) => ({ ...index, fields: [filterField, sortField] }));
}

export function findMissingIndexes(neededIndexes: Index[], indexFile: IndexFile) {
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...field }) => ({ collectionGroup, queryScope, fields: [{ ...field, fieldPath }] })),
  );
  const declared = new Set([...indexFile.indexes, ...singleFieldIndexes].map(describeIndex));
  const missing = neededIndexes
    .filter((index) => !declared.has(describeIndex(index)))
    .flatMap(splitIndex)
    .map(describeIndex);
  return [...new Set(missing)].filter((description) => !declared.has(description)).sort();
}
