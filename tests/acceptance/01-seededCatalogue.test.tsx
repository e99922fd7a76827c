import { screen } from '@testing-library/react-native';

import { createNodeServices } from '@/dev/standIns/nodeServices';
import { openSection, renderApp } from '@/tests/support/app';

beforeEach(async () => {
  const services = await createNodeServices();
  services.billing.behavior = 'fail';
  await renderApp(services);
});

test('a fresh offline install lists 20 procedures', async () => {
  await openSection('Procedures');

  expect(await screen.findAllByRole('button', { name: /^Actions for / })).toHaveLength(20);
});

test('a fresh offline install has an empty schedule', async () => {
  expect(await screen.findByText('No visits on this day')).toBeOnTheScreen();
});

test('a fresh offline install has no clients', async () => {
  await openSection('Clients');

  expect(await screen.findByRole('button', { name: 'Add first client' })).toBeOnTheScreen();
});
