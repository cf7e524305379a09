import type { Handlers } from '../callables/handler';
import { sendActionCode } from './actionCodes';
import { sendSignInCode, verifySignInCode } from './signIn';

export const accountHandlers = { sendSignInCode, verifySignInCode, sendActionCode } satisfies Partial<Handlers>;
