import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { SERVER_SECRETS } from '../../dev/stack/settings';

/** A webhook request as the provider signs it. */
export function buildSignedRequest(
  body: string,
  { secret = SERVER_SECRETS.PROVIDER_WEBHOOK_SECRET, signedAt = new Date() } = {},
) {
  const id = randomUUID();
  return {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, signedAt, body),
    },
  };
}
