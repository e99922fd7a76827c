import fc from 'fast-check';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';
import { IMPORT_FIELDS } from '@/lib/clientImport/sourceTable';
import { parseCell, parseLines, reviewLines, reviewTable } from '@/tests/support/clientLists';

describe('phones', () => {
  test.each([
    ['0171/1234567', '0171 1234567'],
    ['033203/123456', '033203 123456'],
    ['600.111.222', '600 111 222'],
    ['600111222,00', '600111222'],
    ["'+48 600 111 222", '+48 600 111 222'],
    ['="0671234567"', '0671234567'],
    ['\u202A+48\u00A0600\u2011111\u202C', '+48 600-111'],
  ])('%j is stored as %j', async (cell, phone) => {
    expect(await parseCell('Phone', cell)).toMatchObject({ phone, warnings: [] });
  });

  test.each([' / ', ', ', '; ', '\n', ' oder '])(
    'a second number after %j goes to the notes',
    async (gap) => {
      expect(await parseCell('Phone', `600 111 222${gap}600 333 444`)).toMatchObject({
        phone: '600 111 222',
        notes: 'Phone: 600 333 444',
        warnings: [{ kind: 'additionalValue' }],
      });
    },
  );

  test('the mobile column wins over an earlier phone column', async () => {
    expect(await parseLines('Name,Home Phone,Mobile Phone', 'Marta,111111,222222')).toMatchObject([
      { phone: '222222' },
    ]);
  });

  test('the same number in two columns gives no warning', async () => {
    expect(await parseLines('Name,Phone,Mobile', 'Marta,111-111,111 111')).toMatchObject([
      { notes: null, warnings: [] },
    ]);
  });
});

describe('values that fail validation', () => {
  test.each([
    ['Phone', 'ask her sister', 'phone'],
    ['E-mail', 'marta at example', 'email'],
    ['Date of birth', '2030-01-01', 'birthDate'],
    ['Skin type', 'Fitzpatrick II', 'skinType'],
  ])('%s %j goes to the notes with a warning', async (header, cell, field) => {
    expect(await parseCell(header, cell)).toMatchObject({
      [field]: null,
      notes: `${header}: ${cell}`,
      warnings: [{ kind: 'invalidValue', field }],
    });
  });

  test('the note is labelled in the user’s language', async () => {
    const { newRows } = await reviewLines(['Name,Birthday', 'Marta,--07-19'], { language: 'pl' });
    expect(newRows[0].values.notes).toBe('Data urodzenia: 19 lipca');
  });

  test('the end of an overlong name goes to the notes', async () => {
    const [client] = await parseLines('Name', `${'a'.repeat(MAX_NAME_LENGTH - 1)}bcd`);
    expect(client).toMatchObject({ notes: 'Full name: …bcd', warnings: [{ kind: 'tooLong' }] });
  });

  test('overlong notes are cut with a warning, and keep the values that moved there', async () => {
    const [client] = await parseLines(
      'Name,Phone,Notes',
      `Marta,12,${'a'.repeat(MAX_TEXT_LENGTH)}`,
    );
    expect(client.notes).toMatch(/^Phone: 12\na+…$/);
    expect(client.warnings.at(-1).kind).toBe('notesShortened');
  });
});

test.each([
  ['Marta Nowak <marta@example.com>', 'marta@example.com'],
  ['mailto:marta@example.com', 'marta@example.com'],
  ['n/a', null],
])('the e-mail %j is stored as %j', async (cell, email) => {
  expect(await parseCell('Email', cell)).toMatchObject({ email, warnings: [] });
});

test.each(['dry', 'Dry skin', 'TROCKEN', 'cera sucha', 'Суха'])(
  '%s is a skin type',
  async (cell) => {
    expect(await parseCell('Skin type', cell)).toMatchObject({ skinType: 'dry' });
  },
);

describe('allergies', () => {
  async function parseAllergies(cell, header = 'Allergies') {
    return (await parseCell(header, cell)).allergies;
  }

  test('a list is split, with brackets as details', async () => {
    expect(await parseAllergies('Lidocaine (swelling, rash); latex\nretinol 0,5%')).toEqual([
      { substance: 'Lidocaine', details: 'swelling, rash' },
      { substance: 'latex', details: null },
      { substance: 'retinol 0,5%', details: null },
    ]);
  });

  test('a repeated substance keeps all its details', async () => {
    expect(await parseAllergies('Latex (rash), latex (itching)')).toEqual([
      { substance: 'Latex', details: 'rash\nitching' },
    ]);
  });

  test('a description that is too long for a substance is kept whole in the details', async () => {
    const description = 'reacts to '.repeat(20).trim();
    expect(await parseAllergies(description)).toMatchObject([{ details: description }]);
  });

  test.each([
    ...['none', 'Brak', 'keine', 'немає', '-', 'k.A.', 'No known allergies', 'nicht bekannt'],
    ...['keine Allergien', 'brak uczuleń', 'nie dotyczy', 'Немає алергії', 'не має', 'відсутня'],
  ])('%j is no allergy', async (cell) => {
    expect(await parseAllergies(cell)).toEqual([]);
  });

  test.each(['no latex', 'keine Duftstoffe', 'Allergie bekannt', 'nie, tylko nikiel'])(
    '%j is not dropped as a negation',
    async (cell) => {
      expect(await parseAllergies(cell)).not.toEqual([]);
    },
  );

  test('the date of an allergy test goes to the notes', async () => {
    expect(await parseCell('Allergy test date', '2024-01-02')).toMatchObject({
      allergies: [],
      notes: 'Allergy test date: 2024-01-02',
    });
  });

  test('a yes takes the substance from its header', async () => {
    expect(await parseAllergies('yes', 'Latex allergy')).toEqual([
      { substance: 'Latex allergy', details: 'yes' },
    ]);
  });

  test('details without an allergy beside them become the allergy', async () => {
    const [client] = await parseLines('Name,Allergies,Allergy details', 'Marta,,nickel');
    expect(client.allergies).toEqual([{ substance: 'nickel', details: null }]);
  });

  test('“none” is no contraindication', async () => {
    expect(await parseCell('Przeciwwskazania', 'brak')).toMatchObject({ contraindications: null });
  });

  test.each([
    ['Medikamente', 'Marcumar'],
    ['Choroby przewlekłe', 'tarczyca'],
    ['Ліки', 'ізотретиноїн'],
    ['Pregnant', 'yes'],
    ['Contraindication pacemaker', 'x'],
  ])('%s %j is a contraindication that keeps its header', async (header, cell) => {
    expect(await parseCell(header, cell)).toMatchObject({
      contraindications: `${header}: ${cell}`,
    });
  });

  test('contraindications have their own field', async () => {
    expect(await parseLines('Name,Allergies,Contraindications', 'Marta,,Pregnancy')).toMatchObject([
      { allergies: [], contraindications: 'Pregnancy' },
    ]);
  });
});

test('a row with a name is never rejected, whatever its other cells hold', async () => {
  const columns = IMPORT_FIELDS.map((field, index) => ({ index, header: '', sample: '', field }));
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'012/.-,;()@ a\n\u200B') }),
  );
  const cellCount = columns.length - 1;
  await fc.assert(
    fc.asyncProperty(
      fc.array(cell, { minLength: cellCount, maxLength: cellCount }),
      async (cells) => {
        const rows = [{ rowNumber: 1, cells: ['Marta', ...cells], surplusCells: [] }];
        expect((await reviewTable({ format: 'csv', columns, rows })).newRows).toHaveLength(1);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});
