import { defineConfig } from 'vitest/config';

const EMBEDDED = 'backend/tests/support/template.ts';
const POSTGRES = 'backend/tests/support/on-postgres.ts';
const API_TESTS = 'backend/tests/**/*.test.ts';

const project = (name, include, options) => ({
  test: {
    name,
    include: [include],
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    ...options,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 'core/tests/**/*.test.ts'),
      project('api', API_TESTS, { globalSetup: EMBEDDED }),
      project('api-postgres', API_TESTS, { globalSetup: POSTGRES }),
      project('browser', 'e2e/**/*.test.ts', { globalSetup: EMBEDDED, testTimeout: 180_000 }),
      project('system', 'system-tests/**/*.test.ts', { testTimeout: 600_000, hookTimeout: 600_000 }),
    ],
  },
});
