import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend, type Backend } from '@/services/core/backend';

import { PORTS, PROJECT_ID } from '../stack/settings';

type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', number>;

export function createEmulatorBackend(host: string, persistence: Persistence, ports: EmulatorPorts = PORTS): Backend {
  const backend = createBackend({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence);

  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  for (const auth of [backend.auth, backend.passwordAuth]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }
  for (const functions of [backend.functions, backend.passwordFunctions]) {
    connectFunctionsEmulator(functions, host, ports.functions);
  }
  return backend;
}
