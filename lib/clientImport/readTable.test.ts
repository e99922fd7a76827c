import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '@/lib/clientImport/limits';
import { readTable } from '@/lib/clientImport/readTable';
import { encodeLines, readClientListFixture, reviewTable } from '@/tests/support/clientLists';

async function parseBytes(bytes, encoding = 'UTF-8') {
  const { newRows } = await reviewTable(readTable(bytes, encoding));
  return newRows.map(({ values }) => values);
}

function expectRefusal(bytes, refusal) {
  expect(() => readTable(bytes, 'UTF-8')).toThrow(expect.objectContaining(refusal));
}

function buildNames(count) {
  return Array.from({ length: count }, (_, index) => `Client ${index}`);
}

describe('sample files', () => {
  test('a plain CSV file keeps its allergy and the line break in a note', async () => {
    expect(await parseBytes(readClientListFixture('clients.csv'))).toMatchObject([
      { fullName: 'Marta Nowak', allergies: [{ substance: 'Lidocaine', details: null }] },
      { fullName: 'Jörg Öhler', birthDate: '1975-11-30', email: null },
      { fullName: 'Ірина Ґудзь', notes: 'Two lines,\nwith a comma' },
    ]);
  });

  test('a Polish Excel file is read below its title and empty rows', async () => {
    expect(await parseBytes(readClientListFixture('excel-pl.csv'))).toMatchObject([
      {
        fullName: 'Łucja Wójcik',
        birthDate: '1988-04-23',
        allergies: [{ substance: 'lateks' }, { substance: 'nikiel' }],
      },
      { fullName: 'Zofia Żak', birthDate: '1990-02-01', phone: null, notes: 'Phone: 4,86E+10' },
    ]);
  });

  test('a Google file puts the second phone and the birthday without a year in the notes', async () => {
    expect(await parseBytes(readClientListFixture('google.csv'))).toMatchObject([
      {
        fullName: 'Lea Brandt',
        phone: '+49 160 0000002',
        notes: 'Phone: +49 30 0000003\nDate of birth: 19 July',
      },
    ]);
  });

  test('an Android vCard treats the year 1604 as no year', async () => {
    expect(await parseBytes(readClientListFixture('android.vcf'))).toMatchObject([
      {
        fullName: 'Олена',
        phone: '+380500000003',
        birthDate: null,
        notes: 'Date of birth: 19 July',
      },
    ]);
  });
});

describe('encodings', () => {
  test('a Windows-1251 file is refused as UTF-8', () => {
    expectRefusal(readClientListFixture('excel-uk-windows-1251.csv'), {
      reason: 'invalidEncoding',
      details: { encoding: 'UTF-8' },
    });
  });

  test('UTF-16 without a byte order mark is refused as UTF-8', () => {
    expectRefusal(new Uint8Array(Buffer.from('Name\nОлена', 'utf16le')), {
      reason: 'invalidEncoding',
    });
  });

  test('a stray NUL is dropped', async () => {
    expect(await parseBytes(encodeLines(['Name', 'Mar\0ta']))).toMatchObject([
      { fullName: 'Marta' },
    ]);
  });

  test.each([
    ['Windows-1250', Buffer.from('Name\n\xA3ucja', 'latin1'), 'Łucja'],
    ['Windows-1251', readClientListFixture('excel-uk-windows-1251.csv'), 'Євгенія Коваль'],
    ['Windows-1252', Buffer.from('Name\nJ\xF6rg', 'latin1'), 'Jörg'],
    ['UTF-16', Buffer.from('\uFEFFName\tPhone\nОлена\t123456', 'utf16le'), 'Олена'],
  ])('%s is read when it is chosen', async (encoding, bytes, fullName) => {
    expect(await parseBytes(new Uint8Array(bytes), encoding)).toMatchObject([{ fullName }]);
  });
});

describe('refusals', () => {
  test.each([
    ['xlsx', [0x50, 0x4b, 0x03, 0x04, 0x14, 0x00]],
    ['xls', [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1]],
  ])('an %s file is refused as a workbook', (_, bytes) => {
    expectRefusal(Uint8Array.from(bytes), { reason: 'workbook' });
  });

  test.each([[[]], [['Name,Phone']], [['Name;Phone', ';', '']]])('%j has no rows', (lines) => {
    expectRefusal(encodeLines(lines), { reason: 'noRows' });
  });

  test('a file above the size limit is refused', () => {
    expectRefusal(new Uint8Array(MAX_FILE_BYTES + 1), { reason: 'fileTooLarge' });
  });

  test('a CSV file above the row limit is refused', () => {
    expectRefusal(encodeLines(['Name', ...buildNames(MAX_ROW_COUNT + 1)]), {
      reason: 'tooManyRows',
    });
  });

  test('the header and empty rows do not count towards the row limit', () => {
    const bytes = encodeLines(['Name', ...buildNames(MAX_ROW_COUNT), '', '']);
    expect(readTable(bytes, 'UTF-8').rows).toHaveLength(MAX_ROW_COUNT);
  });

  test('a vCard file above the row limit is refused', () => {
    const cards = buildNames(MAX_ROW_COUNT + 1).map((name) => `BEGIN:VCARD\nFN:${name}\nEND:VCARD`);
    expectRefusal(encodeLines(cards), { reason: 'tooManyRows' });
  });

  test('an unclosed quote is refused with its row number', () => {
    expectRefusal(encodeLines(['Name,Notes', 'Anna,', 'Marta,"calls first', 'Zofia,']), {
      reason: 'unbalancedQuotes',
      details: { rowNumber: 3 },
    });
  });
});
