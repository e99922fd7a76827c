import { test } from '@/dev/screenshots/capture';

test('settings', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.openSection('Settings');
  await app.findText(t('common.loading')).waitFor({ state: 'hidden' });
  await capture('settings');

  await app.find(t('settings.about.title')).scrollIntoViewIfNeeded();
  await capture('settings-end');

  await app.press(t('settings.about.title'));
  await capture('about');

  await app.findText(t('settings.about.networkText')).scrollIntoViewIfNeeded();
  await capture('about-end');
});
