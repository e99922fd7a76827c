import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// Metro cannot import .sql files, so the app reads the generated migrations from one JSON file.
const migrations = readMigrationFiles({ migrationsFolder: 'lib/database/migrations' }).map(
  (migration) => migration.sql.map((statement) => statement.trim()),
);
writeFileSync('lib/database/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
