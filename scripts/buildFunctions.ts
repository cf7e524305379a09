import { build } from 'esbuild';
import { FUNCTIONS_BUILD_OPTIONS } from './functionsBuildOptions';

void build({ ...FUNCTIONS_BUILD_OPTIONS, logLevel: 'info' }).catch(() => process.exit(1));
