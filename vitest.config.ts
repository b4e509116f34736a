import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,catalog,server,backoffice,mobile,dev,test}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});
