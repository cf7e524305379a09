import { randomUUID } from 'node:crypto';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createHttpPaymentProvider } from '../provider/HttpPaymentProvider';
import type { ServerConfig } from './config';
import type { ServerContext } from './context';
import { createLogger } from './logger';
import { createSmtpMailer } from './mailer';

/** One context for each request or job run. */
export function createServerContext(app: App, config: ServerConfig): ServerContext {
  const requestId = randomUUID();
  return {
    requestId,
    config,
    firestore: getFirestore(app),
    auth: getAuth(app),
    provider: createHttpPaymentProvider(config),
    mailer: createSmtpMailer(config),
    logger: createLogger(requestId),
    getNow: () => new Date(),
  };
}
