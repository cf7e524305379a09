// Exports the Hermes bundles for iOS and Android, and checks what is in them and in the functions' bundle.
import { globSync, readFileSync, statSync } from 'node:fs';
import { build } from 'esbuild';
import { EXPO_ENVIRONMENT, runCommand } from '../dev/stack/childProcess';
import { SetupError } from '../dev/stack/prerequisites';
import { runScript } from '../dev/stack/runScript';
import { FUNCTIONS_BUILD_OPTIONS } from './functionsBuildOptions';

const DEVELOPMENT_SOURCE = /^\/?(dev|test)\/|^\/?(src|domain|functions)\/.*\.test\.tsx?$/;

function assertProductionSources(bundleName: string, sources: string[]): void {
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) throw new SetupError(`${bundleName} contains ${developmentSources.join(', ')}.`);
  console.log(`${bundleName}: ${sources.length} modules, none from dev/ or test/`);
}

runScript(async (onStop) => {
  const { metafile } = await build({ ...FUNCTIONS_BUILD_OPTIONS, metafile: true });
  assertProductionSources('functions', Object.keys(metafile.inputs));

  const platforms = ['ios', 'android'];
  const exportOptions = [...platforms.flatMap((platform) => ['--platform', platform]), '--source-maps'];
  if (!(await runCommand(['expo', 'export', ...exportOptions], onStop, { environment: EXPO_ENVIRONMENT }))) return 1;

  for (const platform of platforms) {
    const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
    if (!bundlePath) throw new SetupError(`expo export wrote no Hermes bundle for ${platform}.`);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    assertProductionSources(`${platform} (${(statSync(bundlePath).size / 1e6).toFixed(2)} MB)`, sources);
  }
  return 0;
});
