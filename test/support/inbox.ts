import { getLocalUrl } from '../../dev/stack/settings';
import { findEmailCode } from './findEmailCode';

interface InboxEmail {
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
  time: string;
}

/** The messages that maildev received for `address`, oldest first. */
async function listInboxEmails(address: string): Promise<InboxEmail[]> {
  const emails = (await (await fetch(`${getLocalUrl('inbox')}/api/email`)).json()) as InboxEmail[];
  return emails
    .filter((email) => email.to.some((recipient) => recipient.address === address))
    .sort((left, right) => left.time.localeCompare(right.time));
}

export async function getInboxCode(address: string): Promise<string> {
  const code = findEmailCode((await listInboxEmails(address)).at(-1));
  if (!code) throw new Error(`maildev holds no code for ${address}`);
  return code;
}
