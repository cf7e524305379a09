import { DomainError, formatCents, formatPixKey, type Permission, type ProtectedAction } from '@vintem/domain';
import type { Handler } from '../callables/handler';
import { assertPermission } from '../core/access';
import type { MemberContext, UserContext } from '../core/context';
import { consumeCode, issueCode, type CodeScope } from './emailCodes';
import { EMAIL_TEXTS } from './emailTexts';
import { sendCodeEmail } from './sendCodeEmail';

type ActionContext = UserContext & Pick<MemberContext, 'company'>;

const PERMISSION_BY_ACTION: Record<ProtectedAction['kind'], Permission> = {
  withdrawToNewKey: 'sendPayout',
  changePixKey: 'manageCompany',
  grantOwner: 'manageMembers',
};

export const sendActionCode: Handler<'sendActionCode'> = async (context, { action }) => {
  assertPermission(context.actor, PERMISSION_BY_ACTION[action.kind]);

  const { email, language } = context.user;
  const { subject, heading, footnote } = EMAIL_TEXTS[language].action;
  const instruction = describeAction(context, action);
  await issueCode(context, getActionScope(context, action), (code) =>
    sendCodeEmail(context, { to: email, language, code, subject, heading, instruction, footnote }),
  );
};

/**
 * Uses up the code that `sendActionCode` sent for this user, company and action. Call it after the action's other
 * checks and outside `runAtomically`, whose retry would find the code used. Copies of one request share the
 * code through their `idempotencyKey`.
 */
export async function consumeActionCode(
  context: ActionContext,
  action: ProtectedAction,
  code: string | null | undefined,
  idempotencyKey?: string,
): Promise<void> {
  if (!code) {
    throw new DomainError('actionCodeRequired', { message: `${action.kind} requires actionCode`, param: 'actionCode' });
  }
  await consumeCode(context, getActionScope(context, action), code, { param: 'actionCode', idempotencyKey });
}

function getActionScope({ user, company }: ActionContext, action: ProtectedAction): CodeScope {
  return { email: user.email, purpose: action.kind, binding: [user.id, company.id, ...getActionValues(action)] };
}

function getActionValues(action: ProtectedAction): string[] {
  switch (action.kind) {
    case 'withdrawToNewKey':
      return [action.pixKey.type, action.pixKey.value, String(action.amountCents)];
    case 'changePixKey':
      return [action.pixKey.type, action.pixKey.value];
    case 'grantOwner':
      return [action.email];
  }
}

function describeAction({ user, company }: ActionContext, action: ProtectedAction): string {
  const texts = EMAIL_TEXTS[user.language].action;
  switch (action.kind) {
    case 'withdrawToNewKey':
      return texts.withdrawToNewKey(company.tradeName, formatCents(action.amountCents), formatPixKey(action.pixKey));
    case 'changePixKey':
      return texts.changePixKey(company.tradeName, formatPixKey(action.pixKey));
    case 'grantOwner':
      return texts.grantOwner(company.tradeName, action.email);
  }
}
