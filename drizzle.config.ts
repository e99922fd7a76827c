import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './lib/database/schema/index.ts',
  out: './lib/database/migrations',
});
