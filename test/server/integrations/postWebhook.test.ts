// Every URL here leads to this file's own loopback receiver, so a broken guard could reach nothing else.
import type { LookupFunction } from 'node:net';
import { globalHttpsAgent } from 'request-filtering-agent';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK } from '../../../dev/stack/settings';
import { postWebhook } from '../../../functions/src/integrations/postWebhook';
import { setUpWebhookReceiver } from './webhookReceiver';

const receiver = await setUpWebhookReceiver();

function post(url: string, allowedOrigins: string[]): Promise<number> {
  return postWebhook({ url: new URL(url), headers: {}, body: '{}' }, allowedOrigins);
}

test('posts to an allowed origin', async () => {
  expect(await post(`${receiver.origin}/hooks?shop=1`, [receiver.origin])).toBe(204);
  expect(receiver.requests).toMatchObject([{ path: '/hooks?shop=1', body: '{}', headers: { 'content-length': '2' } }]);
});

test('refuses plain HTTP without connecting', async () => {
  await expect(post(receiver.origin, [])).rejects.toThrow('Protocol "http:" not supported');
  expect(receiver.connectionCount).toBe(0);
});

test('refuses a loopback address without connecting', async () => {
  await expect(post(`https://${LOOPBACK}:${receiver.port}`, [])).rejects.toThrow('private IP address');
  expect(receiver.connectionCount).toBe(0);
});

test('refuses a name that resolves to a loopback address without connecting', async () => {
  const lookup: LookupFunction = (_hostname, options, callback) =>
    setImmediate(() =>
      options.all ? callback(null, [{ address: LOOPBACK, family: 4 }]) : callback(null, LOOPBACK, 4),
    );
  globalHttpsAgent.options.lookup = lookup;
  onTestFinished(() => void delete globalHttpsAgent.options.lookup);

  await expect(post(`https://shop.test:${receiver.port}`, [])).rejects.toThrow('private IP address');
  expect(receiver.connectionCount).toBe(0);
});

test('follows no redirect', async () => {
  receiver.respond = (response) => response.writeHead(307, { location: `${receiver.origin}/moved` }).end();

  expect(await post(receiver.origin, [receiver.origin])).toBe(307);
  expect(receiver.requests).toHaveLength(1);
});

test('closes the connection instead of reading an endless response', async () => {
  let isClosed = false;
  receiver.respond = (response) => response.on('close', () => (isClosed = true)).write('x'.repeat(100_000));

  expect(await post(receiver.origin, [receiver.origin])).toBe(200);
  await expect.poll(() => isClosed).toBe(true);
});

test('rejects when the endpoint switches protocols', async () => {
  receiver.respond = (response) => response.writeHead(101, { connection: 'upgrade', upgrade: 'websocket' }).end();

  await expect(post(receiver.origin, [receiver.origin])).rejects.toThrow('closed without a response');
});

test('times out on an endpoint that never answers', async () => {
  receiver.respond = () => undefined;

  await expect(post(receiver.origin, [receiver.origin])).rejects.toMatchObject({ cause: { name: 'TimeoutError' } });
});
