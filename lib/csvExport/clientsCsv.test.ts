import fc from 'fast-check';
import * as v from 'valibot';

import { LANGUAGES, SKIN_TYPES } from '@/constants/enums';
import { importClients } from '@/lib/clientImport/importClients';
import { createClientSchema } from '@/lib/clients/clientSchema';
import { buildClientsCsv } from '@/lib/csvExport/clientsCsv';
import { clients } from '@/lib/database/schema';
import { updateAppearance } from '@/lib/settings/settings';
import { reviewLines } from '@/tests/support/clientLists';
import { addClient } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';
import { addLocalDays } from '@/utils/localDate';

const TODAY = '2027-01-12';

async function exportClient(input, language = 'en') {
  const workspace = await createWorkspace();
  await updateAppearance(workspace, { language });
  await addClient(workspace, input);
  return buildClientsCsv(workspace);
}

test('the file has a byte order mark, CRLF line endings and a dated name', async () => {
  expect(await exportClient({ birthDate: '1988-04-23' })).toEqual({
    name: 'glowfile-clients-2027-01-12.csv',
    text:
      '\uFEFFFull name,Phone,E-mail,Date of birth,Skin type,Skin condition,Contraindications,Notes,Allergy 1,Allergy 1 details\r\n' +
      'Marta Nowak,,,1988-04-23,,,,,,\r\n',
  });
});

test('a German file has semicolons and German labels', async () => {
  const allergies = [{ substance: 'Latex', details: 'Ausschlag' }];
  const { text } = await exportClient({ skinType: 'dry', allergies }, 'de');
  expect(text).toMatch(/^\uFEFFName;Telefon;.*\r\nMarta Nowak;;;;Trocken;;;;Latex;Ausschlag\r\n$/);
});

test.each([
  ['fullName', '=1+1'],
  ['phone', '+48 600 111 222'],
  ['phone', '0671234567'],
  ['phone', '48600111222'],
  ['notes', '@home'],
  ['notes', '-20% next time'],
])('%s %j stays text in a spreadsheet', async (field, value) => {
  expect((await exportClient({ [field]: value })).text).toContain(`'${value},`);
});

test('a practice without clients gets a message in place of an empty file', async () => {
  await expect(buildClientsCsv(await createWorkspace())).rejects.toMatchObject({
    messageKey: 'csvExport.noClients',
  });
});

describe('round trip', () => {
  const schema = createClientSchema(TODAY);
  const fragment = fc.constantFrom(
    ...'=+-@0\'"(),;\t\n\\/. łÖї💉',
    ...['\r\n', ' ::: ', '="1"', 'none', 'yes', 'Name', 'Allergy 1', 'BEGIN:VCARD', '4,86E+10'],
  );
  const text = fc.oneof(
    fc.string({ unit: fragment, maxLength: 6 }),
    fc.string({ unit: 'grapheme' }),
  );
  const buildOptional = (arbitrary) => fc.oneof(fc.constant(''), arbitrary);
  const client = fc
    .record({
      fullName: text,
      phone: buildOptional(fc.stringMatching(/^[+(]?\d{1,4}\)?[ -]?\d{5,9}$/)),
      email: buildOptional(fc.emailAddress()),
      birthDate: buildOptional(fc.nat(40_000).map((dayCount) => addLocalDays(TODAY, -dayCount))),
      skinType: fc.constantFrom('', ...SKIN_TYPES),
      skinCondition: text,
      contraindications: text,
      notes: text,
      allergies: fc.array(fc.record({ substance: text, details: text }), { maxLength: 11 }),
    })
    .filter((input) => v.is(schema, input))
    .map((input) => v.parse(schema, input));

  test.each(LANGUAGES)('clients exported in %s import back unchanged', async (language) => {
    const workspace = await createWorkspace();
    await updateAppearance(workspace, { language });
    await fc.assert(
      fc.asyncProperty(fc.array(client, { minLength: 1, maxLength: 5 }), async (valuesList) => {
        await workspace.database.orm.delete(clients);
        await importClients(workspace, valuesList);

        const review = await reviewLines([(await buildClientsCsv(workspace)).text]);

        const importedValues = [...review.newRows, ...review.duplicateRows].map(
          (row) => row.values,
        );
        expect(importedValues).toHaveLength(valuesList.length);
        expect(importedValues).toEqual(expect.arrayContaining(valuesList));
      }),
      { seed: 6, numRuns: 150 },
    );
  });
});
