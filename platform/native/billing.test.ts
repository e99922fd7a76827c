import { requireOptionalNativeModule } from 'expo';

import { billing } from '@/platform/native/billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const ENTITLEMENT = { active: true, plan: 'yearly', expiresAt: '2028-01-12T07:00:00Z' };

function installStoreModule(storeModule) {
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'StoreBilling' ? storeModule : null,
  );
}

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'without the native module, %s rejects',
  async (methodName) => {
    installStoreModule(null);

    await expect(billing[methodName]('yearly')).rejects.toThrow('StoreBilling');
  },
);

test.each([
  ['getPlans', [{ id: 'monthly', formattedPrice: '39,99 zł' }]],
  ['purchase', { outcome: 'purchased', entitlement: ENTITLEMENT }],
  ['purchase', { outcome: 'cancelled' }],
  ['purchase', { outcome: 'refused' }],
  ['restore', ENTITLEMENT],
  ['getEntitlement', ENTITLEMENT],
])('%s returns the reply %j', async (methodName, reply) => {
  installStoreModule({ [methodName]: async () => reply });

  expect(await billing[methodName]('yearly')).toEqual(reply);
});

test('a purchase names its plan', async () => {
  const purchase = jest.fn().mockResolvedValue({ outcome: 'cancelled' });
  installStoreModule({ purchase });

  await billing.purchase('monthly');

  expect(purchase).toHaveBeenCalledWith('monthly');
});

test('absent fields of an entitlement become null', async () => {
  installStoreModule({ getEntitlement: async () => ({ active: false }) });

  expect(await billing.getEntitlement()).toEqual({ active: false, plan: null, expiresAt: null });
});

test.each([
  ['getEntitlement', { ...ENTITLEMENT, expiresAt: 1831273200 }],
  ['getEntitlement', { ...ENTITLEMENT, plan: 'weekly' }],
  ['getEntitlement', undefined],
  ['purchase', { outcome: 'purchased', entitlement: { active: false } }],
])('%s rejects the malformed reply %j', async (methodName, reply) => {
  installStoreModule({ [methodName]: async () => reply });

  await expect(billing[methodName]('yearly')).rejects.toThrow('Invalid');
});
