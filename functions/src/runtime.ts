// The Cloud Functions runtime. Every file that declares a function imports this one, so the options are set first.
import { FIREBASE_REGION } from '@vintem/domain';
import { initializeApp } from 'firebase-admin/app';
import { onInit, setGlobalOptions } from 'firebase-functions/v2';
import { parseConfig, SECRET_NAMES, type ServerConfig } from './core/config';
import type { ServerContext } from './core/context';
import { createServerContext } from './core/createServerContext';

setGlobalOptions({ region: FIREBASE_REGION, secrets: SECRET_NAMES, memory: '512MiB' });

const app = initializeApp();
let config: ServerConfig;

// Secrets are absent while the CLI loads this module to list its functions, and present when an instance starts.
onInit(() => {
  config = parseConfig(process.env);
});

export function createContext(): ServerContext {
  return createServerContext(app, config);
}
