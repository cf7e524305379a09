import { DomainError } from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ActorContext } from '../core/context';
import { computeKeyedHash } from '../core/cryptography';
import { getPrivateCollection } from '../core/references';

const QUOTA_WINDOW_MS = 86_400_000;
const MAX_EMAILS_PER_ADDRESS = 5;
const MAX_EMAILS_PER_COMPANY = 100;

/** Separate from the invitations, so that revoking one and inviting again does not reset the count. */
interface InvitationQuota {
  emails: { addressHash: string; sentAt: string }[];
}

/** Throws when no more e-mail may go to `email` today. The returned function counts one in a write. */
export async function checkInvitationQuota(
  context: ActorContext,
  email: string,
): Promise<(write: AtomicWrite) => void> {
  const path = `companies/${context.company.id}/private`;
  const snapshot = await getPrivateCollection<InvitationQuota>(context, path).doc('invitationQuota').get();
  const now = context.getNow();
  const emails = (snapshot.data()?.emails ?? []).filter(
    ({ sentAt }) => now.getTime() - Date.parse(sentAt) < QUOTA_WINDOW_MS,
  );
  const addressHash = computeKeyedHash(context.config, 'invitation', context.company.id, email);
  const addressCount = emails.filter((sent) => sent.addressHash === addressHash).length;
  if (addressCount >= MAX_EMAILS_PER_ADDRESS || emails.length >= MAX_EMAILS_PER_COMPANY) {
    throw new DomainError('invitationLimitReached', {
      message: `The 24-hour limit is ${MAX_EMAILS_PER_ADDRESS} e-mails per address and ${MAX_EMAILS_PER_COMPANY} per company`,
    });
  }
  return (write) => write.save(snapshot, { emails: [...emails, { addressHash, sentAt: now.toISOString() }] });
}
