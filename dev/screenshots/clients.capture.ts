import { test } from '@/dev/screenshots/capture';

test('client lists', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.openSection('Clients');
  await capture('clients');
  await app.press(t('clients.filter.due'), 'radio');
  await capture('clients-due');
  await app.press(t('clients.filter.birthdays'), 'radio');
  await capture('clients-birthdays');
  await app.fill(t('clients.search'), 'bx2041');
  await capture('clients-lot');
  await app.fill(t('clients.search'), 'Barbara');
  await capture('clients-no-results');
});

test('client record', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.openSection('Clients');
  await app.press(/^Anna Schneider/);
  await capture('client-history');
  await app.press(t('clients.detail.tab.photos'), 'radio');
  await capture('client-photos');
  await app.press(t('clients.detail.tab.details'), 'radio');
  await app.findText(t('clients.detail.addedOn')).scrollIntoViewIfNeeded();
  await capture('client-details');
  await app.press(t('common.moreActions'));
  await app.press(t('clients.delete.action'), 'menuitem');
  await capture('client-delete');
  await app.press(t('common.cancel'));
  await app.press(t('clients.detail.edit'));
  await capture('client-edit');
  await app.find(t('clients.form.addAllergy')).scrollIntoViewIfNeeded();
  await capture('client-edit-allergies');
});

test('first client', async ({ app, capture }) => {
  const { t } = app;
  await app.open('empty');
  await app.openSection('Clients');
  await capture('clients-empty');
  await app.press(t('clients.addFirst'));
  await capture('client-new');
  await app.fill(t('common.clientField.phone'), '123');
  await app.fill(t('common.clientField.email'), 'marta@');
  await app.press(t('clients.form.save'));
  await capture('client-new-errors');
  await app.fill(t('common.clientField.fullName'), 'Marta Nowak');
  await app.fill(t('common.clientField.phone'), '+48 600 111 222');
  await app.fill(t('common.clientField.email'), '');
  await app.press(t('clients.form.save'));
  await app.find(t('clients.detail.newVisit')).waitFor();
  await capture('client-no-visits');
  if (!app.isWide) await app.press(t('common.back'));
  await app.press(t('clients.filter.due'), 'radio');
  await capture('clients-due-empty');
  await app.press(t('clients.filter.birthdays'), 'radio');
  await capture('clients-birthdays-empty');
  await app.press(t('clients.filter.all'), 'radio');
  await app.press(t('clients.add'));
  await app.fill(t('common.clientField.phone'), '600 111 222');
  await capture('client-new-duplicate');
});

test('client with extreme values', async ({ app, capture }) => {
  await app.open('extreme');
  await app.openSection('Clients');
  await capture('clients-extreme');
  await app.press(/^Aleksandra/);
  await capture('client-extreme');
  await app.find(app.t('clients.detail.tab.details'), 'radio').scrollIntoViewIfNeeded();
  await capture('client-extreme-history');
});

test('client picker', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.press(t('schedule.addVisit'));
  await app.press(new RegExp(`^${t('visits.client')}:`));
  await capture('client-picker');
  await app.fill(t('clients.picker.search'), 'Barbara');
  await capture('client-picker-no-results');
});

test('client deleted in another section', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.press(/^\d.*, Anna Schneider/);
  await app.press(/^Anna Schneider/, 'link');
  await app.openSection('Clients');
  await app.press(/^Anna Schneider/);
  await app.press(t('common.moreActions'));
  await app.press(t('clients.delete.action'), 'menuitem');
  await app.press(t('common.delete'));
  await app.openSection('Schedule');
  await capture('client-deleted');
});
