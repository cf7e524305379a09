import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend, type Backend } from '@/services/core/backend';

import firebaseConfig from '../../firebase.json';

const PROJECT_ID = 'demo-vintem';
const { emulators } = firebaseConfig;
const PORTS = { auth: emulators.auth.port, firestore: emulators.firestore.port, functions: emulators.functions.port };

export function createEmulatorBackend(host: string, persistence: Persistence, ports = PORTS): Backend {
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
