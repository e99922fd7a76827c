import { createNodeServices } from '@/dev/standIns/nodeServices';
import { entitlementCache } from '@/lib/database/schema';
import { openWorkspace } from '@/lib/workspace';
import { MS_PER_DAY } from '@/utils/localDate';

/** A first launch over real SQLite, in its trial. Options are those of `createNodeServices`. */
export async function createTrialWorkspace(options?) {
  const services = await createNodeServices(options);
  return { ...(await openWorkspace(services)), services };
}

/** As `createTrialWorkspace`, with a yearly subscription in the store and in the cache. */
export async function createWorkspace(options?) {
  const workspace = await createTrialWorkspace(options);
  const { billing } = workspace.services;
  billing.grantPlan('yearly');
  await workspace.database.orm.update(entitlementCache).set(billing.entitlement);
  return workspace;
}

/** Ends the subscription and moves the clock past the trial. */
export async function enterReadOnlyMode(workspace) {
  const { billing, clock } = workspace.services;
  billing.entitlement = { active: false, plan: null, expiresAt: null };
  await workspace.database.orm.update(entitlementCache).set(billing.entitlement);
  clock.setNow(new Date(clock.getNow().getTime() + 15 * MS_PER_DAY));
}

/** Every row of every table, by table name. */
export function dumpTables(workspace) {
  return workspace.database.runExclusive(async ({ executeQuery }) => {
    const tables = {};
    for (const [name] of await executeQuery(
      "select name from sqlite_schema where type = 'table'",
    )) {
      tables[name] = await executeQuery(`select * from "${name}" order by 1`);
    }
    return tables;
  });
}
