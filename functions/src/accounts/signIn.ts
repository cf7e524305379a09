import { DomainError, emailSchema } from '@vintem/domain';
import type { Handler } from '../callables/handler';
import type { PasswordContext } from '../core/context';
import { parseInput } from '../core/parseInput';
import { getUsers } from '../core/references';
import { findAuthUser } from './authUsers';
import { consumeCode, issueCode, type CodeScope } from './emailCodes';
import { EMAIL_TEXTS } from './emailTexts';
import { sendCodeEmail } from './sendCodeEmail';
import { createSession } from './sessions';
import { assertEmailAvailable, getVerifiedEmailReference, recordVerifiedUser } from './verifiedEmails';

export const sendSignInCode: Handler<'sendSignInCode'> = async (context, { language }) => {
  const scope = await getSignInScope(context);
  await issueCode(context, scope, (code) =>
    sendCodeEmail(context, { to: scope.email, language, code, ...EMAIL_TEXTS[language].signIn }),
  );
};

export const verifySignInCode: Handler<'verifySignInCode'> = async (context, { code, name, language }) => {
  const scope = await getSignInScope(context);
  await consumeCode(context, scope, code);
  const user = await recordVerifiedUser(context, { uid: context.uid, email: scope.email, name, language });
  return createSession(context, user);
};

async function getSignInScope(context: PasswordContext): Promise<CodeScope> {
  const user = (await getUsers(context).doc(context.uid).get()).data();
  return { email: user?.email ?? (await getUnverifiedEmail(context)), purpose: 'signIn', binding: [context.uid] };
}

async function getUnverifiedEmail(context: PasswordContext): Promise<string> {
  const authUser = await findAuthUser(context, { uid: context.uid });
  if (!authUser?.email) {
    throw new DomainError('unauthenticated', { message: `User ${context.uid} has no e-mail credential` });
  }
  const email = parseInput(emailSchema, authUser.email);
  assertEmailAvailable((await getVerifiedEmailReference(context, email).get()).data());
  return email;
}
