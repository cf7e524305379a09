import { LOGINS } from '../../../dev/seed/logins';
import { seedBakery } from '../../../dev/seed/seedBakery';
import { getUsers } from '../../../functions/src/core/references';
import { startSharedServer } from '../../support/startSharedServer';

export default async function seedBakeryOnce() {
  const server = await startSharedServer();
  if ((await getUsers(server.context).where('email', '==', LOGINS.owner.email).get()).empty) await seedBakery(server);
  await server.stop();
}
