import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'engine', include: ['engine/**/*.test.ts'] } },
      { extends: true, test: { name: 'api', include: ['{backend,db}/**/*.test.ts'] } },
      { extends: true, test: { name: 'app', include: ['frontend/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          retry: 1,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
})
