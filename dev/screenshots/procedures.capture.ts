import type { PreviewPage } from '@/dev/browser/previewPage';
import { test } from '@/dev/screenshots/capture';

const LONG_NAME =
  'Advanced full face, neck and décolleté rejuvenation with microneedling, a chemical peel, LED light therapy and a massage';

async function selectRowAction(app: PreviewPage, name: string, action: string): Promise<void> {
  await app.press(app.t('procedures.actionsFor', { name }));
  await app.press(action, 'menuitem');
}

/** The app's connection sees a change from another one only after the page loads again. */
async function openAfterStatement(app: PreviewPage, statement: string): Promise<void> {
  await app.open('empty');
  await app.page.evaluate(async (sql) => {
    const connection = await window.glowfile.databaseDriver.openMain();
    await connection.executeQuery(sql);
    await connection.close();
  }, statement);
  await app.open('empty');
  await app.openSection('Procedures');
}

test('procedures', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.openSection('Procedures');
  await app.page.getByLabel(t('procedures.search')).waitFor();
  await capture('procedures');

  await app.fill(t('procedures.search'), 'Advanced');
  await capture('procedures-no-results');

  await app.press(t('procedures.addSearched'));
  await capture('procedure-new');

  await app.fill(t('procedures.name'), '');
  await app.fill(t('procedures.duration'), '1');
  await app.fill(t('procedures.repeat'), '0');
  await app.press(t('procedures.save'));
  await capture('procedure-errors');

  await app.fill(t('procedures.name'), LONG_NAME);
  await app.fill(t('procedures.duration'), '600');
  await app.fill(t('procedures.price'), '1234567.89');
  await app.fill(t('procedures.repeat'), '365');
  await app.press(t('procedures.save'));
  await app.press(t('common.clearSearch'));
  await capture('procedures-long-name');

  await app.press(/^Advanced/);
  await capture('procedure-edit');
  await app.press(t('common.close'));

  await selectRowAction(app, LONG_NAME, t('common.delete'));
  await capture('procedure-delete');
  await app.press(t('common.cancel'));

  await selectRowAction(app, LONG_NAME, t('procedures.archive'));
  await capture('procedures-undo');

  await app.press(t('procedures.openArchive', { total: 1 }));
  await capture('procedures-archive');

  await selectRowAction(app, LONG_NAME, t('procedures.unarchive'));
  await capture('procedures-archive-empty');
});

test('procedure in use', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.openSection('Procedures');
  await app.fill(t('procedures.search'), '(1');
  await app.press(new RegExp(`^${t('procedures.actionsFor', { name: '' })}`));
  await app.press(t('common.delete'), 'menuitem');
  await capture('procedure-in-use');
});

test('empty price list', async ({ app, capture }) => {
  await openAfterStatement(app, 'delete from procedures');
  await app.findText(app.t('procedures.emptyTitle')).waitFor();
  await capture('procedures-empty');
});

test('price list load error', async ({ app, capture }) => {
  await openAfterStatement(app, 'alter table procedures rename to unreadable_procedures');
  await app.find(app.t('common.retry')).waitFor();
  await capture('procedures-load-error');
});

test('procedure picker', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.press(t('schedule.addVisit'));
  await app.press(new RegExp(`^${t('visits.procedure')}:`));
  await capture('procedure-picker');
});
