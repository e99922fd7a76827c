import { listTableDefinitions } from '@/lib/backup/tables';
import { createWorkspace } from '@/tests/support/workspace';

async function queryFreshDatabase(sql) {
  const { database } = await createWorkspace();
  return database.runExclusive((connection) => connection.executeQuery(sql));
}

test('a restore knows every column that the migrations create', async () => {
  const rows = await queryFreshDatabase(
    `select tables.name || '.' || columns.name
     from sqlite_schema as tables, pragma_table_info(tables.name) as columns
     where tables.type = 'table'`,
  );

  const knownColumns = listTableDefinitions().flatMap(({ name, columnNames }) =>
    columnNames.map((columnName) => `${name}.${columnName}`),
  );
  expect(knownColumns.sort()).toEqual(rows.flat().sort());
});

test('no trigger exists that copying rows would fire a second time', async () => {
  expect(await queryFreshDatabase("select name from sqlite_schema where type = 'trigger'")).toEqual(
    [],
  );
});
