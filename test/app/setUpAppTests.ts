import { configure } from '@testing-library/react-native';

import type { LocalServer } from '../support/LocalServer';
import { startSharedServer } from '../support/startSharedServer';
import { waitForTimeLeftInDay } from '../support/waitForTimeLeftInDay';
import { resetPhone } from './renderApp';

/** A function's first call in the emulator takes several seconds. */
const WAIT_TIMEOUT_MS = 20_000;
const MAX_FILE_DURATION_MS = 300_000;

/** Call at the top of a test file. Each test gets a new phone; `getServer()` is for fixtures such as `createTestCompany`. */
export function setUpAppTests(): { getServer: () => LocalServer } {
  let server: LocalServer;

  // The Firestore emulator can drop a change, or corrupt its stream, when a write meets a listener that is opening.
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
  configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
  beforeAll(() => waitForTimeLeftInDay(MAX_FILE_DURATION_MS), MAX_FILE_DURATION_MS + WAIT_TIMEOUT_MS);
  beforeAll(async () => {
    server = await startSharedServer();
  });
  beforeEach(() => {
    // The server changes the app's state at any moment, so React must not expect every update inside act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  });
  afterEach(resetPhone);
  afterAll(() => server.stop());

  return { getServer: () => server };
}
