import { mkdir, writeFile } from 'node:fs/promises';
import { getLocalUrl } from '../../dev/stack/settings';

export const INDEX_USAGE_DIRECTORY = 'test-results/index-usage';

/** Saves the indexes that the project's queries needed. The emulator enforces none, so test/indexes checks them later. */
export async function saveIndexUsage(projectId: string): Promise<void> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${getLocalUrl('firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`indexUsage of ${projectId} answered ${response.status}`);
  await mkdir(INDEX_USAGE_DIRECTORY, { recursive: true });
  await writeFile(`${INDEX_USAGE_DIRECTORY}/${projectId}.json`, await response.text());
}
