import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { buildOpenApiDocument } from '../functions/src/api/createApi';

const OUTPUT_PATH = 'docs/openapi.json';

async function writeOpenApi(): Promise<void> {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(buildOpenApiDocument(), null, 2), options));
}

void writeOpenApi();
