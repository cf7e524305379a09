import type { MiddlewareHandler } from 'hono';
import { BODY_TOO_LARGE_MESSAGE, isBodyTooLarge } from '../core/bodySize';
import type { ApiEnvironment } from './environment';
import { sendError } from './errors';

export const limitBody: MiddlewareHandler<ApiEnvironment> = async (http, next) => {
  if (!(await isBodyTooLarge(http.req))) return next();
  return sendError(http, { code: 'payloadTooLarge', message: BODY_TOO_LARGE_MESSAGE });
};
