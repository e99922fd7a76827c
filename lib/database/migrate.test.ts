import { createNodeServices } from '@/dev/standIns/nodeServices';
import { migrateDatabase, NewerSchemaError, readSchemaVersion } from '@/lib/database/migrate';

const FIRST_MIGRATION = ['create table first (value text)', "insert into first values ('kept')"];

async function openMigratedDatabase() {
  const connection = await (await createNodeServices()).databaseDriver.openMain();
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return connection;
}

test('applies only the migrations after the stored version', async () => {
  const connection = await openMigratedDatabase();

  await migrateDatabase(connection, [
    FIRST_MIGRATION,
    ['alter table first add column added default 7'],
  ]);

  expect(await connection.executeQuery('select * from first')).toEqual([['kept', 7]]);
  expect(await readSchemaVersion(connection)).toBe(2);
});

test('a failed migration leaves the data and the version unchanged', async () => {
  const connection = await openMigratedDatabase();

  await expect(
    migrateDatabase(connection, [FIRST_MIGRATION, ['delete from first', 'not sql']]),
  ).rejects.toThrow('syntax error');

  expect(await connection.executeQuery('select * from first')).toEqual([['kept']]);
  expect(await readSchemaVersion(connection)).toBe(1);
});

test('refuses a database from a newer release', async () => {
  await expect(migrateDatabase(await openMigratedDatabase(), [])).rejects.toThrow(NewerSchemaError);
});
