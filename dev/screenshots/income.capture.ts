import { test } from '@/dev/screenshots/capture';

test('income', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.openSection('Income');
  await app.findText(t('income.byProcedure')).waitFor();
  await capture('income-week-in-progress');

  await app.press(t('income.previousPeriod'));
  await capture('income-week');

  await app.press(t('common.today'), 'radio');
  await capture('income-today');

  await app.press(t('income.kind.month'), 'radio');
  await app.press(t('income.nextPeriod'));
  await capture('income-empty');

  await app.press(t('income.previousPeriod'));
  await app.press(t('income.previousPeriod'));
  await capture('income-month');

  await app.press(t('income.kind.custom'), 'radio');
  await capture('income-range-dialog');

  await app.press(t('income.allTime'));
  await capture('income-all-time');
});

test('income with a seven-digit total', async ({ app, capture }) => {
  await app.open('extreme');
  await app.openSection('Income');
  await app.findText(app.t('income.byProcedure')).waitFor();
  await capture('income-extreme');

  await app.findText(app.t('income.byProcedure')).evaluate((title) => title.scrollIntoView());
  await capture('income-extreme-breakdown');
});

test('income over two years', async ({ app, capture }) => {
  await app.open('usual');
  await app.openSection('Income');
  await app.press(app.t('income.kind.custom'), 'radio');
  await app.press(app.t('income.allTime'));
  await capture('income-two-years');
});
