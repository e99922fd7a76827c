import { test } from '@/dev/screenshots/capture';

test('first launch', async ({ app, capture }) => {
  await app.open();
  await capture('first-launch');
});
