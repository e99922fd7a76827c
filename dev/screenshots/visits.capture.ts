import type { PreviewPage } from '@/dev/browser/previewPage';
import { test } from '@/dev/screenshots/capture';

/** Matches a select, whose accessible name is "label: value". */
function matchSelect(label: string): RegExp {
  return new RegExp(`^${label}: `);
}

function openVisit(app: PreviewPage, clientName: string): Promise<void> {
  return app.press(new RegExp(`^\\d.*, ${clientName}`));
}

async function selectWeekday(app: PreviewPage, index: number): Promise<void> {
  await app.find(app.t('schedule.week'), 'radiogroup').getByRole('radio').nth(index).click();
}

test('schedule', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.find(/Anna Schneider/).waitFor();
  await capture('schedule');
  await app.press(`${t('common.status.planned')}: Anna Schneider`);
  await capture('schedule-undo');
  await app.press(t('common.undo'));
  await app.press(new RegExp(`: ${t('schedule.chooseDay')}$`));
  await capture('schedule-month');
  await app.press(t('common.cancel'));
  await selectWeekday(app, 6);
  await capture('schedule-other-day');
  await app.press(t('common.today'));
  await app.press(t('schedule.overdueNotice', { count: 2 }));
  await capture('schedule-overdue');
  await app.press(t('common.status.planned') + ': Lea Brandt');
  await app.press(t('common.status.planned') + ': Olena Koval');
  await capture('schedule-overdue-resolved');
});

test('no overdue visits left', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.press(t('schedule.overdueNotice', { count: 2 }));
  for (const clientName of ['Lea Brandt', 'Olena Koval']) {
    await app.press(new RegExp(`^19:00.*, ${clientName}`));
    await app.press(t('common.status.completed'), 'radio');
    await app.press(t('common.back'));
  }
  await app.findText(t('schedule.overdueEmptyTitle')).waitFor();
  await capture('schedule-overdue-empty');
});

test('schedule in a trial', async ({ app, capture }) => {
  await app.open('empty');
  await capture('schedule-empty');
  await app.open('read-only');
  await app.find(/Anna Schneider/).waitFor();
  await capture('schedule-read-only');
});

test('visit card', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await openVisit(app, 'Anna Schneider');
  await capture('visit-card');
  await app.press(matchSelect(t('visits.noteAfter')));
  await app.fill(t('visits.noteAfter'), 'Mild redness. Review in four weeks.');
  await capture('visit-card-note');
  await app.press(t('common.done'));
  await app.press(t('common.moreActions'));
  await app.press(t('visits.deleteAction'), 'menuitem');
  await capture('visit-delete');
  await app.press(t('common.cancel'));
  await app.press(t('visits.bookAgain'));
  await capture('visit-book-again');
  await app.press(t('visits.save'));
  await capture('visit-booked');
  if (!app.isWide) await app.press(t('common.back'));
  await openVisit(app, 'Olena Koval');
  await capture('visit-card-completed');
});

test('visit card faults', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await openVisit(app, 'Olena Koval');
  await app.press(matchSelect(t('visits.noteBefore')));
  await app.fill(t('visits.noteBefore'), 'Dry skin. '.repeat(1001));
  await app.findText(t('validation.textTooLong')).scrollIntoViewIfNeeded();
  await capture('visit-card-note-error');
  await app.fill(t('visits.noteBefore'), '');

  await app.openSection('Clients');
  await app.fill(t('clients.search'), 'Olena Koval');
  await app.press(/^Olena Koval/);
  await app.press(t('common.moreActions'));
  await app.press(t('clients.delete.action'), 'menuitem');
  await app.press(t('common.delete'));
  await app.openSection('Schedule');
  await capture('visit-card-deleted');
});

test('visit edit', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.press(t('schedule.addVisit'));
  await capture('visit-new');
  await app.press(t('visits.save'));
  await capture('visit-new-errors');
  await app.press(matchSelect(t('visits.client')));
  await app.press(/^Anna Schneider/);
  await app.fill(t('visits.duration'), '60');
  await app.press(matchSelect(t('visits.start')));
  await app.fill('HH:MM', '11:45');
  await capture('visit-time');
  await app.press(t('common.done'));
  await capture('visit-overlap');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US', language: 'en' });

  test('12-hour times', async ({ app, capture }) => {
    await app.open('demo');
    await app.find(/Anna Schneider/).waitFor();
    await capture('schedule-12-hour');
  });
});

test('extreme records', async ({ app, capture }) => {
  await app.open('extreme');
  await app.find(/Aleksandra/).waitFor();
  await capture('schedule-extreme');
  await openVisit(app, 'Aleksandra');
  await capture('visit-card-extreme');
  await app.press(app.t('common.edit'));
  await capture('visit-edit-extreme');
});
