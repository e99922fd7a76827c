import { act, fireEvent, screen } from '@testing-library/react-native';

import { STORE_TIMEOUT_MS } from '@/lib/access/storeTimeout';
import { clients } from '@/lib/database/schema';
import { flushUpdates, launchApp, openSection, press, typeText } from '@/tests/support/app';
import { deferNextReply } from '@/tests/support/deferred';
import { createTrialWorkspace, createWorkspace } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

const TRIAL_BANNER = 'Free trial: 14 days left';
const READ_ONLY_BANNER = 'Read-only mode';
const PURCHASE_REPLY = {
  outcome: 'purchased',
  entitlement: { active: true, plan: 'yearly', expiresAt: '2028-01-12T07:00:00.000Z' },
};

afterEach(() => jest.useRealTimers());

async function launchTrial() {
  return (await launchApp(await createTrialWorkspace())).services;
}

async function openPaywall() {
  const services = await launchTrial();
  await press(TRIAL_BANNER);
  await screen.findByRole('radio', { name: /^Yearly/ });
  return services;
}

async function setClock({ clock }, now) {
  act(() => clock.setNow(toInstant(now)));
  await flushUpdates();
}

/** Presses the button and lets the store's timeout elapse. */
async function pressUntilTimeout(name) {
  const button = await screen.findByRole('button', { name });
  jest.useFakeTimers();
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS));
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
}

describe('the mode', () => {
  test('is evaluated again when the trial ends with the app open', async () => {
    const services = await launchTrial();

    await setClock(services, '2027-01-26T08:00');

    expect(await screen.findByRole('button', { name: READ_ONLY_BANNER })).toBeOnTheScreen();
  });

  test('stays read-only when the clock is set back', async () => {
    const services = await launchTrial();

    await setClock(services, '2027-01-26T08:00');
    await setClock(services, '2027-01-12T09:00');

    expect(screen.getByRole('button', { name: READ_ONLY_BANNER })).toBeOnTheScreen();
  });

  test('follows the store on resume', async () => {
    const { billing, device } = await launchTrial();
    await openSection('Settings');
    billing.grantPlan('monthly');

    act(() => device.resume());

    expect(await screen.findByText('Subscription: Monthly')).toBeOnTheScreen();
  });

  test('comes from the cache while the store has not answered at launch', async () => {
    const workspace = await createWorkspace();
    deferNextReply(workspace.services.billing, 'getEntitlement');

    await launchApp(workspace);
    await openSection('Settings');

    expect(await screen.findByText('Paid until 12 January 2028')).toBeOnTheScreen();
  });

  test('names the end of the grace period while the renewal is unconfirmed', async () => {
    const workspace = await createWorkspace();
    workspace.services.billing.behavior = 'fail';
    workspace.services.clock.setNow(toInstant('2028-01-13T08:00'));

    await launchApp(workspace);
    await openSection('Settings');

    expect(await screen.findByText(/^Go online by 15 January/)).toBeOnTheScreen();
  });
});

describe('the plans', () => {
  test('have the prices of the store', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, €79.99 / year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, €8.99 / month' })).not.toBeChecked();
  });

  test('give way to a message after the timeout', async () => {
    const { billing } = await launchTrial();
    deferNextReply(billing, 'getPlans');

    await pressUntilTimeout(TRIAL_BANNER);

    expect(await screen.findByText('Cannot reach the store')).toBeOnTheScreen();
  });

  test('load on a retry after the store was unreachable', async () => {
    const { billing } = await launchTrial();
    billing.behavior = 'fail';
    await press(TRIAL_BANNER);
    await screen.findByText('Cannot reach the store');

    billing.behavior = 'succeed';
    await press('Try again');

    expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('is of the selected plan', async () => {
    const { billing } = await openPaywall();

    await press(/^Monthly/, 'radio');
    await press('Subscribe');

    expect(await screen.findByText('You are subscribed')).toBeOnTheScreen();
    expect(billing.entitlement.plan).toBe('monthly');
  });

  test.each([
    ['cancel', /^Purchase cancelled/],
    ['refuse', /^The store declined the payment/],
    ['fail', /^The store did not answer/],
  ])('with behavior=%s gives a message', async (behavior, message) => {
    const { billing } = await openPaywall();
    billing.behavior = behavior;

    await press('Subscribe');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('starts once for a double tap', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', { name: 'Subscribe' });

    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await flushUpdates();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('counts when it completes after the timeout', async () => {
    const resolvePurchase = deferNextReply((await openPaywall()).billing, 'purchase');
    await pressUntilTimeout('Subscribe');
    await screen.findByText(/^The store is taking a while/);

    await act(async () => resolvePurchase(PURCHASE_REPLY));

    expect(await screen.findByText('You are subscribed')).toBeOnTheScreen();
  });

  test('counts when it completes after the Paywall has closed', async () => {
    const resolvePurchase = deferNextReply((await openPaywall()).billing, 'purchase');
    await press('Subscribe');
    await press('Close');

    await act(async () => resolvePurchase(PURCHASE_REPLY));
    await openSection('Settings');

    expect(await screen.findByText('Subscription: Yearly')).toBeOnTheScreen();
  });
});

describe('restoring purchases', () => {
  test('gives full mode', async () => {
    (await openPaywall()).billing.grantPlan('yearly');

    await press('Restore purchases');

    expect(await screen.findByText('You are subscribed')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore purchases');

    expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
  });
});

test('text typed before the trial ended survives the Paywall and saves after a purchase', async () => {
  const { services, database } = await launchApp(await createTrialWorkspace());
  await openSection('Clients');
  await press('Add first client');
  await typeText('Full name', 'Olena Koval');
  await setClock(services, '2027-01-26T08:00');

  await press('Save client');
  await screen.findByRole('radio', { name: /^Yearly/ });
  await press('Subscribe');
  await press('Continue');
  await press('Save client');

  expect(await database.orm.select().from(clients)).toMatchObject([{ fullName: 'Olena Koval' }]);
});
