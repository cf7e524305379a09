import { DomainError } from '@vintem/domain';
import type { Handler } from '../callables/handler';
import type { ServerContext } from '../core/context';
import { getUsers } from '../core/references';
import { sendBrandedEmail } from '../email/sendBrandedEmail';
import { findAuthUser } from './authUsers';
import { consumeCode, issueCode, type CodeScope } from './emailCodes';
import { EMAIL_TEXTS } from './emailTexts';
import { sendCodeEmail } from './sendCodeEmail';
import { createSession, revokeSessions } from './sessions';
import { getVerifiedEmailReference, recordVerifiedUser } from './verifiedEmails';

/** An unknown address also gets a stored code and an e-mail, so its limits, errors and delays match a known one's. */
export const sendPasswordResetCode: Handler<'sendPasswordResetCode'> = async (context, { email, language }) => {
  const uid = await findAccountId(context, email);
  const texts = EMAIL_TEXTS[language];
  await issueCode(context, getResetScope(email, uid), (code) =>
    uid
      ? sendCodeEmail(context, { to: email, language, code, ...texts.passwordReset })
      : sendBrandedEmail(context, { to: email, language, ...texts.unknownAccount }),
  );
};

export const resetPassword: Handler<'resetPassword'> = async (context, { email, code, newPassword, language }) => {
  const uid = await findAccountId(context, email);
  await consumeCode(context, getResetScope(email, uid), code);
  if (!uid) throw new DomainError('invalidCode', { message: 'The passwordReset code was refused', param: 'code' });

  await recordVerifiedUser(context, { uid, email, language });
  await restoreCredential(context, uid, { email, password: newPassword });
  return createSession(context, await revokeSessions(context, uid));
};

function getResetScope(email: string, uid: string | null): CodeScope {
  return { email, purpose: 'passwordReset', binding: uid ? [uid] : [] };
}

/** The address in Firebase Authentication counts only for an account that has recorded none. */
async function findAccountId(context: ServerContext, email: string): Promise<string | null> {
  const [verifiedEmail, authUser] = await Promise.all([
    getVerifiedEmailReference(context, email).get(),
    findAuthUser(context, { email }),
  ]);
  const recordedUserId = verifiedEmail.data()?.userId;
  if (recordedUserId) return recordedUserId;
  if (!authUser) return null;
  return (await getUsers(context).doc(authUser.uid).get()).exists ? null : authUser.uid;
}

/** Also undoes what a password-only client can do: change the address, delete the credential, register it again. */
async function restoreCredential(
  context: ServerContext,
  uid: string,
  credential: { email: string; password: string },
): Promise<void> {
  const addressHolder = await findAuthUser(context, { email: credential.email });
  if (addressHolder && addressHolder.uid !== uid) await context.auth.deleteUser(addressHolder.uid);

  if (await findAuthUser(context, { uid })) await context.auth.updateUser(uid, credential);
  else await context.auth.createUser({ uid, ...credential });
}
