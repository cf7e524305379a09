import { readdirSync, readFileSync } from 'node:fs';
import { INDEX_USAGE_DIRECTORY } from '../support/indexUsage';
import type { Index, IndexField } from './indexCoverage';

interface UsageReport {
  index: { name: string; queryScope: string; fields: IndexField[] };
}

/** The indexes that the emulator saw the other suites' queries need. */
export function readNeededIndexes(): Index[] {
  return readdirSync(INDEX_USAGE_DIRECTORY)
    .flatMap(
      (fileName): UsageReport[] =>
        JSON.parse(readFileSync(`${INDEX_USAGE_DIRECTORY}/${fileName}`, 'utf8')).reports ?? [],
    )
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3) ?? '',
      queryScope: index.queryScope,
      fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
    }));
}
