// Addresses and secrets of the local stack, for development and tests. None of them opens anything real.
import { FIREBASE_REGION } from '@vintem/domain';

export const PROJECT_ID = 'demo-vintem';
export const LOOPBACK = '127.0.0.1';

/** The emulators' ports repeat those in firebase.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  emulatorHub: 4400,
  smtp: 1025,
  inbox: 1080,
  provider: 4010,
  console: 4020,
  webhookReceiver: 4030,
  metro: 8081,
};

export function getLocalUrl(service: keyof typeof PORTS): string {
  return `http://${LOOPBACK}:${PORTS[service]}`;
}

export const FUNCTIONS_URL = `${getLocalUrl('functions')}/${PROJECT_ID}/${FIREBASE_REGION}`;

/** Points the Admin SDK at the emulators, and keeps it from looking for a metadata server. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

export const SERVER_PARAMETERS = {
  PROVIDER_URL: getLocalUrl('provider'),
  MAIL_FROM: 'Vintém <nao-responda@vintem.example>',
  OPERATIONS_EMAIL: 'operacoes@vintem.example',
  WEBHOOK_ALLOWED_ORIGINS: getLocalUrl('webhookReceiver'),
};

export const SERVER_SECRETS = {
  PROVIDER_API_KEY: 'local-provider-api-key',
  PROVIDER_WEBHOOK_SECRET: `whsec_${Buffer.from('local-provider-webhook-secret').toString('base64')}`,
  SMTP_URL: `smtp://${LOOPBACK}:${PORTS.smtp}`,
  ENCRYPTION_KEYS: `1:${Buffer.alloc(32, 'local-encryption-key').toString('base64')}`,
  HASH_KEY: 'local-hash-key-for-the-emulators-only',
};
