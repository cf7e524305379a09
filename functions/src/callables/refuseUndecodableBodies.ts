import { HttpsError, type HttpsFunction } from 'firebase-functions/https';

const MAX_DEPTH = 20;

/**
 * The SDK decodes a callable's body before any handler runs, and answers 500 to deep nesting or an unknown `@type`.
 * No operation takes either, so this answers 400 first. The proxy keeps the function's deployment metadata.
 */
export function refuseUndecodableBodies<Callable extends HttpsFunction>(callable: Callable): Callable {
  return new Proxy(callable, {
    apply(target, _thisArgument, [request, response]: Parameters<HttpsFunction>) {
      if (!request.is('json') || isDecodable(request.body, MAX_DEPTH)) return target(request, response);
      const message = `The body must have at most ${MAX_DEPTH} levels and no @type key`;
      const error = new HttpsError('invalid-argument', message, { code: 'invalidRequest', param: null });
      response.status(400).json({ error: error.toJSON() });
    },
  });
}

function isDecodable(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (remainingDepth === 0 || '@type' in value) return false;
  return Object.values(value).every((child) => isDecodable(child, remainingDepth - 1));
}
