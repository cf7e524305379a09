import type { OperationRequest } from '@vintem/domain';
import { runAtomically } from '../core/atomicWrite';
import type { UserContext } from '../core/context';
import { readOwnInvitation } from './invitations';

export function declineInvitation(context: UserContext, request: OperationRequest<'declineInvitation'>): Promise<void> {
  return runAtomically(context, async (write) => {
    const snapshot = await readOwnInvitation(context, request);
    if (snapshot.exists) write.delete(snapshot);
  });
}
