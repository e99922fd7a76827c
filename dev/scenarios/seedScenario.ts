import { TRIAL_CLIENT_LIMIT, TRIAL_DAYS } from '@/constants/limits';
import type { FakeBilling } from '@/dev/fakeBilling';
import { buildDemoPractice, PROCEDURE } from '@/dev/scenarios/demo';
import { buildDemoClients } from '@/dev/scenarios/demoClients';
import { addExtremeRecords } from '@/dev/scenarios/extreme';
import { buildGeneratedPractice, type PracticeSizeName } from '@/dev/scenarios/generatedPractice';
import { drawPlaceholderPhoto } from '@/dev/scenarios/placeholderPhoto';
import {
  createRecordBuilder,
  type RecordBuilder,
  type ScenarioServices,
} from '@/dev/scenarios/recordBuilder';
import { deviceState, entitlementCache, settings } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import { joinDateAndTime, MS_PER_DAY, toLocalTime } from '@/utils/localDate';

export interface Scenario {
  trialAgeDays: number;
  isSubscribed: boolean;
  /** Days since the first change that no backup contains. */
  unsavedAgeDays?: number;
  buildRecords?: (builder: RecordBuilder, seed: number) => Promise<void>;
}

export const SUBSCRIBER = { trialAgeDays: 200, isSubscribed: true };

async function buildTrialPractice(builder: RecordBuilder): Promise<void> {
  const clientIds = await builder.addClients(
    buildDemoClients(builder.today).slice(0, TRIAL_CLIENT_LIMIT),
  );
  clientIds.slice(0, 3).forEach((clientId, index) => {
    builder.addVisit(
      clientId,
      PROCEDURE.facial,
      joinDateAndTime(builder.today, toLocalTime((9 + 3 * index) * 60)),
    );
  });
}

function createGeneratedScenario(sizeName: PracticeSizeName): Scenario {
  return {
    ...SUBSCRIBER,
    buildRecords: async (builder, seed) =>
      buildGeneratedPractice(builder, {
        sizeName,
        seed,
        photoBytes: await drawPlaceholderPhoto(10),
      }),
  };
}

export const SCENARIOS = {
  empty: { trialAgeDays: 0, isSubscribed: false },
  demo: { ...SUBSCRIBER, buildRecords: buildDemoPractice },
  extreme: {
    ...SUBSCRIBER,
    async buildRecords(builder) {
      await buildDemoPractice(builder);
      await addExtremeRecords(builder);
    },
  },
  'backup-due': { ...SUBSCRIBER, unsavedAgeDays: 20, buildRecords: buildDemoPractice },
  'trial-limit': { trialAgeDays: 5, isSubscribed: false, buildRecords: buildTrialPractice },
  'read-only': {
    trialAgeDays: TRIAL_DAYS + 30,
    isSubscribed: false,
    buildRecords: buildDemoPractice,
  },
  'damaged-database': { trialAgeDays: 0, isSubscribed: false },
  usual: createGeneratedScenario('usual'),
  large: createGeneratedScenario('large'),
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

/** Fills a workspace that has just had its first launch. */
export async function seedScenario(
  workspace: Workspace & { services: ScenarioServices & { billing: FakeBilling } },
  scenario: Scenario,
  seed: number,
): Promise<void> {
  const { billing, clock } = workspace.services;
  const getPastInstant = (ageDays: number): string =>
    new Date(clock.getNow().getTime() - ageDays * MS_PER_DAY).toISOString();
  if (scenario.isSubscribed) billing.grantPlan('yearly');

  await workspace.database.runTransaction(async (transaction) => {
    await transaction
      .update(settings)
      .set({ trialStartedAt: getPastInstant(scenario.trialAgeDays) });
    await transaction.update(entitlementCache).set(billing.entitlement);
    if (scenario.unsavedAgeDays !== undefined) {
      await transaction.update(deviceState).set({
        lastBackupAt: getPastInstant(scenario.unsavedAgeDays + 1),
        lastBackupBytes: 48_300_000,
        firstChangeSinceBackupAt: getPastInstant(scenario.unsavedAgeDays),
      });
    }
    const builder = await createRecordBuilder(transaction, workspace.services);
    await scenario.buildRecords?.(builder, seed);
    await builder.insertCollectedRows();
  });
}
