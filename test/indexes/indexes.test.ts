import { expect, test } from 'vitest';
import indexFile from '../../firestore.indexes.json';
import { RETENTION_DAYS } from '../../functions/src/core/retention';
import { findMissingIndexes } from './indexCoverage';
import { readNeededIndexes } from './readNeededIndexes';

test('declares an index for every query that the tests ran', () => {
  const neededIndexes = readNeededIndexes();

  expect(neededIndexes).not.toEqual([]);
  expect(findMissingIndexes(neededIndexes, indexFile)).toEqual([]);
});

test('reports a filter that has no index', () => {
  const fields = [
    { fieldPath: 'unitId', order: 'ASCENDING' },
    { fieldPath: 'cardBrand', order: 'ASCENDING' },
    { fieldPath: 'occurredAt', order: 'DESCENDING' },
  ];

  expect(findMissingIndexes([{ collectionGroup: 'sales', queryScope: 'COLLECTION', fields }], indexFile)).toEqual([
    'sales COLLECTION (cardBrand ASCENDING, occurredAt DESCENDING)',
  ]);
});

test('declares a TTL policy for every collection with a retention period', () => {
  const collections = indexFile.fieldOverrides
    .filter((override) => override.ttl)
    .map((override) => override.collectionGroup);

  expect(collections.sort()).toEqual(Object.keys(RETENTION_DAYS).sort());
});
