import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { ServerConfig } from './config';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function getKeys(config: ServerConfig): { version: string; key: Buffer }[] {
  return config.ENCRYPTION_KEYS.split(',').map((pair) => {
    const [version = '', base64 = ''] = pair.split(':');
    return { version, key: Buffer.from(base64, 'base64') };
  });
}

/** Returns `version:base64(iv, tag, ciphertext)`. It decrypts only for the same `ownerId`, the document that it belongs to. */
export function encryptText(config: ServerConfig, plaintext: string, ownerId: string): string {
  const [current] = getKeys(config);
  if (!current) throw new Error('ENCRYPTION_KEYS is empty');
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, current.key, iv).setAAD(Buffer.from(ownerId));
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return `${current.version}:${Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64')}`;
}

export function decryptText(config: ServerConfig, encrypted: string, ownerId: string): string {
  const [version, base64 = ''] = encrypted.split(':');
  const key = getKeys(config).find((candidate) => candidate.version === version)?.key;
  if (!key) throw new Error(`ENCRYPTION_KEYS has no key with version ${version}`);
  const bytes = Buffer.from(base64, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTES), { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)), decipher.final()]).toString('utf8');
}

/** A keyed hash, for values with too few possibilities for a plain one: codes, tax IDs, PIX keys. */
export function computeKeyedHash(config: ServerConfig, ...parts: string[]): string {
  return createHmac('sha256', config.HASH_KEY).update(JSON.stringify(parts)).digest('hex');
}
