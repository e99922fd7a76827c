import { pickFile } from '@/dev/browser/pickFile';
import type { PreviewPage } from '@/dev/browser/previewPage';
import { test } from '@/dev/screenshots/capture';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '@/lib/clientImport/limits';

const SALON_LIST = [
  'Clients 2026',
  'Name;Phone;E-mail;Birthday;Allergies;City;Loyalty points',
  'Hanna Petrenko;+380 67 555 01 33;hanna@example.com;03/04/1990;Lidocaine (swelling), latex;Lviv;120',
  'Jörg Öhler;0171/5550123;;11/02/1975;;Leipzig;40',
  'Zofia Żak;4,86E+10;;01/02/1990;;Kraków;',
  'Anna Schneider;+49 151 5550 182;;;Nickel;Berlin;310',
  'Olena Koval;+380 50 555 01 90;;;;Kyiv;80',
  ';+48 600 555 000;;;;Gdańsk;',
  'Mia Hoffmann;+49 160 5550 127;mia@example.com;;;Bonn;15',
  `${'Maria Magdalena von Hohenberg '.repeat(4).trim()};;;;;Wien;`,
].join('\n');

const CONTACT_CARDS =
  'BEGIN:VCARD\nFN:Ірина Ґудзь\nTEL;CELL:+380 67 555 00 01\nTEL:+380 44 555 00 02\nBDAY:--0719\nADR:;;Lviv\nEND:VCARD';

function buildLongList(rowCount: number): string {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Client ${index},${500000000 + index}`,
  );
  return ['Name,Phone', ...rows].join('\n');
}

async function openImport(app: PreviewPage): Promise<void> {
  await app.openSection('Settings');
  await app.press(app.t('settings.importClients'));
}

function pickFirstFile(app: PreviewPage, content: string): Promise<void> {
  const file = { name: 'salon-clients.csv', buffer: Buffer.from(content) };
  return pickFile(app, app.t('clientImport.chooseFile'), file);
}

function pickAnotherFile(
  app: PreviewPage,
  content: string | Buffer,
  name = 'list.csv',
): Promise<void> {
  const file = { name, buffer: Buffer.from(content) };
  return pickFile(app, app.t('clientImport.chooseAnotherFile'), file);
}

/** The control whose name starts with `label`, which a count or a value follows. */
function matchLabel(label: string): RegExp {
  return new RegExp(`^${label}`);
}

async function scrollToRows(app: PreviewPage): Promise<void> {
  await app
    .find(matchLabel(app.t('clientImport.status.new')), 'radio')
    .evaluate((element) => element.scrollIntoView());
}

test('import review', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await openImport(app);
  await capture('import-intro');

  await pickFirstFile(app, SALON_LIST);
  await app.findText('03/04/1990?').waitFor();
  await capture('import-review');
  await app.page.getByRole('radiogroup', { name: '03/04/1990' }).getByRole('radio').first().click();
  await scrollToRows(app);
  await capture('import-new-rows');
  for (const status of ['duplicate', 'rejected'] as const) {
    await app.press(matchLabel(t(`clientImport.status.${status}`)), 'radio');
    await scrollToRows(app);
    await capture(`import-${status}-rows`);
  }
  await app.press(matchLabel(t('clientImport.columns')));
  await capture('import-columns');

  await app.press(t('clientImport.importCount', { count: 5 }));
  await app.find(t('clientImport.showClients')).waitFor();
  await capture('import-success-with-alerts');
});

test('import in a trial', async ({ app, capture }) => {
  const { t } = app;
  await app.open('empty');
  await openImport(app);
  await pickFirstFile(app, buildLongList(300));
  await app.find(t('clientImport.importCount', { count: 5 })).waitFor();
  await capture('import-trial');
  await app.press(t('clientImport.selectNone'));
  await app.press(t('clientImport.selectAll'));
  await capture('import-trial-over-limit');

  await pickAnotherFile(app, 'Marta Nowak;600 555 014\nZofia Żak;600 555 016');
  await app.findText(t('clientImport.nameColumnMissing')).waitFor();
  await capture('import-no-header');

  await pickAnotherFile(app, CONTACT_CARDS, 'contacts.vcf');
  await app.findText('Ірина Ґудзь').waitFor();
  await capture('import-vcard');
  await app.press(t('clientImport.importCount', { count: 1 }));
  await app.find(t('clientImport.showClients')).waitFor();
  await capture('import-success');
});

test('import refusals', async ({ app, capture }) => {
  const { t } = app;
  await app.open('empty');
  await openImport(app);
  await pickFirstFile(app, '');
  const contentsByReason = [
    ['invalidEncoding', Buffer.from('Name\nJörg', 'latin1')],
    ['workbook', 'PK\x03\x04'],
    ['unbalancedQuotes', 'Name\n"Marta'],
    ['tooManyRows', buildLongList(MAX_ROW_COUNT + 1)],
    ['fileTooLarge', Buffer.alloc(MAX_FILE_BYTES + 1)],
    ['noRows', 'Name'],
  ] as const;
  for (const [reason, content] of contentsByReason) {
    await pickAnotherFile(app, content);
    await app.findText(t(`clientImport.refusal.${reason}.title`)).waitFor();
    await capture(`import-refusal-${reason}`);
  }
  await app.page.evaluate(
    'window.glowfile.fileSystem.copyFromUri = () => Promise.reject(new Error("EIO"))',
  );
  await pickAnotherFile(app, 'Name');
  await app.findText(t('clientImport.refusal.unreadable.title')).waitFor();
  await capture('import-refusal-unreadable');
});

test('import progress', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await openImport(app);
  await pickFirstFile(app, buildLongList(MAX_ROW_COUNT));
  await app.press(t('clientImport.importCount', { count: MAX_ROW_COUNT }));
  await app.find(t('clientImport.importing'), 'dialog').waitFor();
  await capture('import-progress');
});
