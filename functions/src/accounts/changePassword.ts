import type { Handler } from '../callables/handler';
import { assertRecentPassword } from './passwordToken';
import { createSession, revokeSessions } from './sessions';

export const changePassword: Handler<'changePassword'> = async (context, { passwordToken, newPassword }) => {
  await assertRecentPassword(context, passwordToken);
  await context.auth.updateUser(context.user.id, { password: newPassword });
  return createSession(context, await revokeSessions(context, context.user.id));
};
