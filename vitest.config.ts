import { defineConfig } from 'vitest/config';

const project = (name: string, include: string) => ({
  test: { name, include: [include], testTimeout: 60_000, hookTimeout: 60_000 },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 'packages/core/test/**/*.test.ts'),
      project('server', 'apps/server/test/**/*.test.ts'),
      project('phone', 'apps/mobile/test/unit/**/*.test.ts'),
      project('system', 'e2e/system/**/*.test.ts'),
      project('field', 'e2e/field/**/*.test.ts'),
      project('install', 'e2e/install/**/*.test.ts'),
    ],
  },
});
