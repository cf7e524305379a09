import { seedBakery } from '../../../dev/seed/seedBakery';
import { getLocalUrl } from '../../../dev/stack/settings';
import { startSharedServer } from '../../support/startSharedServer';

/** Metro compiles on the first request, which can outlast a test's timeout. */
async function compileBundle() {
  const page = await (await fetch(getLocalUrl('metro'))).text();
  const bundlePath = page.match(/<script src="([^"]+)"/)?.[1];
  const response = await fetch(`${getLocalUrl('metro')}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status} for ${bundlePath}: ${body}`);
}

export default async function setUpPreview() {
  const server = await startSharedServer();
  await Promise.all([seedBakery(server), compileBundle()]);
  await server.stop();
}
