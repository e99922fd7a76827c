import { loadAccess } from '@/lib/access/access';
import { checkEntitlement, purchasePlan, restorePurchases } from '@/lib/access/entitlement';
import { recordCurrentTime } from '@/lib/access/trialClock';
import { deviceState } from '@/lib/database/schema';
import { deferNextReply } from '@/tests/support/deferred';
import { createTrialWorkspace, createWorkspace, dumpTables } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

const NO_ENTITLEMENT = { active: false, plan: null, expiresAt: null };
const YEARLY_ENTITLEMENT = { active: true, plan: 'yearly', expiresAt: '2028-01-12T07:00:00.000Z' };

async function loadMode({ database, services }) {
  return (await loadAccess(database.orm, services.clock.getNow())).mode;
}

describe('a check', () => {
  test('finds a subscription that was bought on another device', async () => {
    const workspace = await createTrialWorkspace();
    workspace.services.billing.grantPlan('monthly');

    await checkEntitlement(workspace);

    expect(await loadMode(workspace)).toBe('full');
  });

  test('revokes a subscription that the store reports as ended', async () => {
    const workspace = await createWorkspace();
    workspace.services.billing.entitlement = NO_ENTITLEMENT;

    await checkEntitlement(workspace);

    expect(await loadMode(workspace)).toBe('trial');
  });

  test('that fails leaves the cache unchanged', async () => {
    const workspace = await createWorkspace();
    workspace.services.billing.behavior = 'fail';
    const tables = await dumpTables(workspace);

    expect(await checkEntitlement(workspace)).toBe('unreachable');
    expect(await dumpTables(workspace)).toEqual(tables);
  });

  test('is not a change that needs a backup', async () => {
    const workspace = await createWorkspace();

    await checkEntitlement(workspace);

    const [state] = await workspace.database.orm.select().from(deviceState);
    expect(state.firstChangeSinceBackupAt).toBeNull();
  });

  test('confirms a subscriber who set the clock to 2035 and back', async () => {
    const workspace = await createWorkspace();
    for (const now of ['2035-01-01T08:00', '2027-01-12T08:05']) {
      workspace.services.clock.setNow(toInstant(now));
      await recordCurrentTime(workspace);
      await checkEntitlement(workspace);
    }

    expect(await loadMode(workspace)).toBe('full');
  });
});

describe('replies that arrive out of order', () => {
  test('a slow check does not overwrite a later purchase', async () => {
    const workspace = await createTrialWorkspace();
    const resolveCheck = deferNextReply(workspace.services.billing, 'getEntitlement');
    const slowCheck = checkEntitlement(workspace);

    await purchasePlan(workspace, 'yearly');
    resolveCheck(NO_ENTITLEMENT);
    await slowCheck;

    expect(await loadMode(workspace)).toBe('full');
  });

  test('a check that starts during a purchase does not overwrite it', async () => {
    const workspace = await createTrialWorkspace();
    const resolvePurchase = deferNextReply(workspace.services.billing, 'purchase');
    const resolveCheck = deferNextReply(workspace.services.billing, 'getEntitlement');
    const purchase = purchasePlan(workspace, 'yearly');
    const check = checkEntitlement(workspace);

    resolvePurchase({ outcome: 'purchased', entitlement: YEARLY_ENTITLEMENT });
    await purchase;
    resolveCheck(NO_ENTITLEMENT);
    await check;

    expect(await loadMode(workspace)).toBe('full');
  });

  test('a slow purchase counts after a check that found nothing', async () => {
    const workspace = await createTrialWorkspace();
    const resolvePurchase = deferNextReply(workspace.services.billing, 'purchase');
    const purchase = purchasePlan(workspace, 'yearly');

    await checkEntitlement(workspace);
    resolvePurchase({ outcome: 'purchased', entitlement: YEARLY_ENTITLEMENT });
    await purchase;

    expect(await loadMode(workspace)).toBe('full');
  });

  test('a slow check does not overwrite a later check', async () => {
    const workspace = await createWorkspace();
    const resolveCheck = deferNextReply(workspace.services.billing, 'getEntitlement');
    const slowCheck = checkEntitlement(workspace);

    await checkEntitlement(workspace);
    resolveCheck(NO_ENTITLEMENT);
    await slowCheck;

    expect(await loadMode(workspace)).toBe('full');
  });
});

describe('a purchase', () => {
  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['fail', 'unreachable'],
  ])('with behavior=%s has the outcome %s and changes nothing', async (behavior, outcome) => {
    const workspace = await createTrialWorkspace();
    workspace.services.billing.behavior = behavior;
    const tables = await dumpTables(workspace);

    expect(await purchasePlan(workspace, 'monthly')).toBe(outcome);
    expect(await dumpTables(workspace)).toEqual(tables);
  });
});

describe('restoring purchases', () => {
  test('gives full mode when the account has a subscription', async () => {
    const workspace = await createTrialWorkspace();
    workspace.services.billing.grantPlan('yearly');

    expect(await restorePurchases(workspace)).toBe('subscribed');
    expect(await loadMode(workspace)).toBe('full');
  });

  test('finds nothing in a subscription that expired long ago', async () => {
    const workspace = await createTrialWorkspace({ now: '2029-01-01T08:00' });
    workspace.services.billing.entitlement = YEARLY_ENTITLEMENT;

    expect(await restorePurchases(workspace)).toBe('nothingToRestore');
  });
});
