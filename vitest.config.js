import { defineConfig } from 'vitest/config';

const project = (name, include, options) => ({
  test: { name, include: [include], testTimeout: 60_000, hookTimeout: 120_000, ...options },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 'core/tests/**/*.test.ts'),
      project('api', 'backend/tests/**/*.test.ts', { globalSetup: 'backend/tests/support/template.ts' }),
      project('browser', 'e2e/**/*.test.ts', { testTimeout: 120_000, expect: { poll: { timeout: 15_000 } } }),
      project('system', 'system-tests/**/*.test.ts', { testTimeout: 600_000, hookTimeout: 600_000 }),
    ],
  },
});
