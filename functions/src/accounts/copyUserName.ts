import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection, getUsers, readAll } from '../core/references';

/** Copies the user's name to their member documents. It reads the current name, because triggers arrive in any order. */
export async function copyUserName(context: ServerContext, userId: string): Promise<void> {
  await runAtomically(context, async (write) => {
    const user = (await getUsers(context).doc(userId).get()).data();
    if (!user) return;
    const name = user.name.trim();
    const references = user.companyIds.map((companyId) => getCollection(context, companyId, 'members').doc(userId));
    for (const member of await readAll(context, references)) {
      if (member.exists && member.data()?.name !== name) write.update(member, { name });
    }
  });
}
