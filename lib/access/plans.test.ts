import { loadPlans } from '@/lib/access/plans';
import { createTrialWorkspace } from '@/tests/support/workspace';

afterEach(() => jest.useRealTimers());

async function loadPlansWithDelay(delayMs) {
  const workspace = await createTrialWorkspace();
  workspace.services.billing.delayMs = delayMs;
  jest.useFakeTimers();
  const results = Promise.allSettled([loadPlans(workspace)]);
  await jest.runAllTimersAsync();
  return (await results)[0];
}

test('a reply just inside the 10 s timeout gives the plans', async () => {
  expect((await loadPlansWithDelay(9_999)).value).toHaveLength(2);
});

test('a reply just past the 10 s timeout is a failure', async () => {
  expect((await loadPlansWithDelay(10_001)).reason.message).toMatch('timeoutMs=10000');
});

test('the yearly plan comes first, whatever the order of the store', async () => {
  const workspace = await createTrialWorkspace();
  jest.spyOn(workspace.services.billing, 'getPlans').mockResolvedValue([
    { id: 'monthly', formattedPrice: '39 zł' },
    { id: 'yearly', formattedPrice: '349 zł' },
  ]);

  expect((await loadPlans(workspace)).map(({ id }) => id)).toEqual(['yearly', 'monthly']);
});

test('a store that offers no plan is a failure', async () => {
  const workspace = await createTrialWorkspace();
  jest.spyOn(workspace.services.billing, 'getPlans').mockResolvedValue([]);

  await expect(loadPlans(workspace)).rejects.toThrow('no plan');
});
