import path from 'node:path';
import { defineConfig } from 'vitest/config';

const emulatorTestOptions = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  resolve: { alias: { '@/': `${path.join(import.meta.dirname, 'src')}/` } },
  test: {
    maxWorkers: 3,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{domain,functions}/src/**/*.test.ts', 'src/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['test/server/**/*.test.ts'], ...emulatorTestOptions } },
      { extends: true, test: { name: 'rules', include: ['test/rules/**/*.test.ts'], ...emulatorTestOptions } },
      { extends: true, test: { name: 'faults', include: ['test/faults/**/*.test.ts'], ...emulatorTestOptions } },
      { extends: true, test: { name: 'indexes', include: ['test/indexes/**/*.test.ts'] } },
    ],
  },
});
