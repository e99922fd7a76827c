/** The query plan steps of every statement that `read` runs. */
export async function listPlanSteps(workspace, read: () => Promise<unknown>): Promise<string[]> {
  const { statements } = workspace.services.databaseDriver;
  const firstIndex = statements.length;
  await read();
  const steps = [];
  for (const { sql, parameters } of statements.slice(firstIndex)) {
    const rows = await workspace.database.runExclusive(({ executeQuery }) =>
      executeQuery(`explain query plan ${sql}`, parameters),
    );
    steps.push(...rows.map((row) => row.at(-1)));
  }
  return steps;
}
