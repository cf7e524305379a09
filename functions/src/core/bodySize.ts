import type { HonoRequest } from 'hono';

const MAX_BODY_BYTES = 1024 * 1024;

export const BODY_TOO_LARGE_MESSAGE = `The body exceeds ${MAX_BODY_BYTES} bytes`;

/**
 * Cloud Functions has already buffered the body, so measuring it costs nothing. Hono's `bodyLimit` throws on a request
 * with no Content-Length when the Node adapter runs with `overrideGlobalObjects: false`.
 */
export async function isBodyTooLarge(request: Pick<HonoRequest, 'arrayBuffer'>): Promise<boolean> {
  return (await request.arrayBuffer()).byteLength > MAX_BODY_BYTES;
}
