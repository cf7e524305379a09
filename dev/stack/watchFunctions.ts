import { context } from 'esbuild';
import { FUNCTIONS_BUILD_OPTIONS } from '../../scripts/functionsBuildOptions';
import type { OnStop } from './runScript';

/** The Functions emulator reloads when the bundle changes. */
export async function watchFunctions(onStop: OnStop): Promise<void> {
  const watcher = await context(FUNCTIONS_BUILD_OPTIONS);
  await watcher.watch();
  onStop(() => watcher.dispose());
}
