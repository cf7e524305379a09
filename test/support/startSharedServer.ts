import { getLocalUrl, PROJECT_ID } from '../../dev/stack/settings';
import { startLocalServer, type LocalServer } from './LocalServer';

/** A server on the project and the fake provider that the app and the Functions emulator use. */
export function startSharedServer(): Promise<LocalServer> {
  return startLocalServer({ projectId: PROJECT_ID, sharedProviderUrl: getLocalUrl('provider') });
}
