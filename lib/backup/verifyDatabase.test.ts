import { createNodeServices } from '@/dev/standIns/nodeServices';
import { verifyAndMigrateDatabase } from '@/lib/backup/verifyDatabase';
import { migrateDatabase, readSchemaVersion, SCHEMA_VERSION } from '@/lib/database/migrate';
import MIGRATIONS from '@/lib/database/migrations.json';

test('an older schema is migrated before its tables are checked', async () => {
  const migrations = [['create table older_release (id integer)'], ...MIGRATIONS];
  const connection = await (await createNodeServices()).databaseDriver.openMain();
  await migrateDatabase(connection, migrations.slice(0, 1));

  await verifyAndMigrateDatabase(connection, 1, migrations);

  expect(await readSchemaVersion(connection)).toBe(SCHEMA_VERSION + 1);
});
