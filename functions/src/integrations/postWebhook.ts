import http from 'node:http';
import https from 'node:https';
import { globalHttpsAgent } from 'request-filtering-agent';

// Below the app's 15 seconds, because a resend waits for its attempt.
const TIMEOUT_MS = 10_000;

interface WebhookRequest {
  url: URL;
  headers: Record<string, string>;
  body: string;
}

/**
 * Resolves to the status code, and rejects on a refused address, a network error or the timeout.
 * It follows no redirect and reads no response body.
 */
export function postWebhook({ url, headers, body }: WebhookRequest, allowedOrigins: string[]): Promise<number> {
  const isAllowedOrigin = allowedOrigins.includes(url.origin);
  // `https.request` throws for any other protocol, and the agent refuses a non-public address after DNS resolution.
  const client = isAllowedOrigin && url.protocol === 'http:' ? http : https;
  const agent = isAllowedOrigin ? false : globalHttpsAgent;

  return new Promise((resolve, reject) => {
    client
      .request(url, { method: 'POST', headers, agent, signal: AbortSignal.timeout(TIMEOUT_MS) })
      .on('response', (response) => {
        resolve(response.statusCode ?? 0);
        response.destroy();
      })
      .on('error', reject)
      // After a 101 response the request closes with no other event.
      .on('close', () => reject(new Error('The connection closed without a response')))
      .end(body);
  });
}
