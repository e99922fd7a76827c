import { createSqlConnection } from '@/platform/native/sqlConnection';

function createMockConnection(rows = []) {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => rows })),
    finalizeAsync: jest.fn(async () => undefined),
  };
  const database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
  return { connection: createSqlConnection(database), database, statement };
}

test('binds the parameters and returns positional rows', async () => {
  const { connection, statement } = createMockConnection([['a', 1]]);

  expect(await connection.executeQuery('select ?, ?', ['a', 1])).toEqual([['a', 1]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a', 1]);
});

test('finalizes each statement', async () => {
  const { connection, statement } = createMockConnection();

  await connection.executeQuery('select 1');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('reports the error of the step, not its repetition at finalization', async () => {
  const { connection, statement } = createMockConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

  await expect(connection.executeQuery('commit')).rejects.toThrow('disk is full');
});

test('writes a snapshot with VACUUM INTO and a plain path', async () => {
  const { connection, database, statement } = createMockConnection();

  await connection.writeSnapshot('/documents/records/db.sqlite');

  expect(database.prepareAsync).toHaveBeenCalledWith('vacuum into ?');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['/documents/records/db.sqlite']);
});

test('closes the database', async () => {
  const { connection, database } = createMockConnection();

  await connection.close();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
