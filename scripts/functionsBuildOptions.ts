import type { BuildOptions } from 'esbuild';

/** One file with domain/ inside, so that the deployed package needs no workspace and a cold start opens few files. */
export const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node24',
  mainFields: ['module', 'main'],
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'warning',
};
