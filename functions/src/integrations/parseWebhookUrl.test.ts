import { expect, test } from 'vitest';
import { parseWebhookUrl } from './parseWebhookUrl';

test.each([
  ['https://shop.example/hooks?token=1', 'https://shop.example/hooks?token=1'],
  ['HTTPS://Shop.Example:8443/hooks#section', 'https://shop.example:8443/hooks'],
  ['https://pão.example', 'https://xn--po-sia.example/'],
])('normalizes %s', (input, expected) => {
  expect(parseWebhookUrl(input, []).href).toBe(expected);
});

test.each([
  'shop.example/hooks',
  'http://shop.example/hooks',
  'ftp://shop.example',
  'https://user:password@shop.example',
  'https://localhost/hooks',
  'https://shop.localhost/hooks',
  'https://127.0.0.1/hooks',
  'https://0x7f.1/hooks',
  'https://[::1]/hooks',
  'http://127.0.0.1:4030/hooks',
])('refuses %s', (input) => {
  expect(() => parseWebhookUrl(input, [])).toThrow(
    expect.objectContaining({ code: 'invalidWebhookUrl', param: 'url' }),
  );
});

test('admits an allowed origin, and no other port of its host', () => {
  const allowedOrigins = ['http://127.0.0.1:4030'];

  expect(parseWebhookUrl('http://127.0.0.1:4030/hooks', allowedOrigins).href).toBe('http://127.0.0.1:4030/hooks');
  expect(() => parseWebhookUrl('http://127.0.0.1:4031/hooks', allowedOrigins)).toThrow('url must be an https URL');
});
