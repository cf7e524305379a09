import type { MiddlewareHandler } from 'hono';
import { MAX_BODY_BYTES } from '../core/limits';
import type { ApiEnvironment } from './environment';
import { sendError } from './errors';

/**
 * Cloud Functions has already buffered the body, so measuring it costs nothing. Hono's `bodyLimit` throws on a request
 * with no Content-Length when the Node adapter runs with `overrideGlobalObjects: false`.
 */
export const limitBody: MiddlewareHandler<ApiEnvironment> = async (http, next) => {
  if ((await http.req.arrayBuffer()).byteLength <= MAX_BODY_BYTES) return next();
  return sendError(http, { code: 'payloadTooLarge', message: `The body exceeds ${MAX_BODY_BYTES} bytes` });
};
