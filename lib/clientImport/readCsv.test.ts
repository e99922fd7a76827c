import { mapHeaders } from '@/lib/clientImport/headers';
import { readCsv } from '@/lib/clientImport/readCsv';
import { updateColumn } from '@/lib/clientImport/sourceTable';
import { parseLines, reviewTable } from '@/tests/support/clientLists';

describe('layout', () => {
  test.each([',', ';', '\t'])('the delimiter %j is found below a title', async (delimiter) => {
    const clients = await parseLines(
      'Clients, spring; 2026',
      '',
      ['NAME', 'phone'].join(delimiter),
      ['Marta', '600 111 222'].join(delimiter),
    );
    expect(clients).toMatchObject([{ fullName: 'Marta', phone: '600 111 222' }]);
  });

  test('Excel’s sep= line is skipped', async () => {
    expect(await parseLines('sep=;', 'Name;Notes', 'Marta;a, b')).toMatchObject([
      { notes: 'a, b' },
    ]);
  });

  test('the rows above the header are counted for the review', () => {
    expect(readCsv('Clients;\n;\nName;Phone\nMarta;').titleRowCount).toBe(1);
  });

  test('a one-column list keeps the comma in a name', async () => {
    expect(await parseLines('Name', 'Nowak, Marta')).toMatchObject([{ fullName: 'Nowak, Marta' }]);
  });

  test('a repeated header is not a client', async () => {
    const clients = await parseLines('Name,Phone', 'Anna,', 'Name,Phone', 'Marta,');
    expect(clients.map(({ fullName }) => fullName)).toEqual(['Anna', 'Marta']);
  });

  test('mixed line endings separate rows', () => {
    expect(readCsv('Name\r\nAnna\nMarta\rZofia').rows).toHaveLength(3);
  });

  test('row numbers count as a spreadsheet does', () => {
    const { rows } = readCsv('Title\n\nName,Notes\nAnna,"two\nlines"\n\nMarta,');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  test('cells beyond the header go to the notes with a warning', async () => {
    expect(await parseLines('Name,Allergies', 'Marta,latex, nickel')).toMatchObject([
      { notes: 'nickel', warnings: [{ kind: 'surplusCells' }] },
    ]);
  });

  test('a column without values is not offered for mapping', () => {
    const { columns } = readCsv('Name,Fax,City\nMarta,,Kraków');
    expect(columns.map(({ header }) => header)).toEqual(['Name', 'City']);
  });

  test('a file without a header keeps its first row for the user to map', async () => {
    const table = updateColumn(readCsv('Anna;600111222\nMarta;600111333'), 0, {
      field: 'fullName',
    });
    const { newRows } = await reviewTable(table);
    expect(newRows.map(({ values }) => values.fullName)).toEqual(['Anna', 'Marta']);
  });

  test('a column that the user maps to the notes keeps its header', async () => {
    const table = updateColumn(readCsv('Name,City\nMarta,Kraków'), 1, { field: 'notes' });
    expect((await reviewTable(table)).newRows[0].values.notes).toBe('City: Kraków');
  });
});

describe('headers', () => {
  const HEADERS_BY_FIELD = {
    fullName: ['Name', 'Customer Name', 'Imię i nazwisko', 'ПІБ', 'full_name'],
    firstName: ['First Name', 'Given Name', 'Vorname', 'Imię', "Ім'я", 'Ім’я', 'firstName'],
    lastName: ['Last Name', 'Family Name', 'Surname', 'Nachname', 'Nazwisko', 'Прізвище'],
    phone: [
      ...['Phone', 'Phone Number', 'Mobile Number', 'Mobile Phone', 'Telephone', 'Home Phone'],
      ...['Business Phone', 'Phone 1 - Value', 'Mobiltelefon', 'Handy', 'Telefon', 'Телефон'],
      ...['Nr telefonu', 'Номер телефону', 'Telefon (privat)'],
    ],
    email: [
      ...['Email', 'Email Address', 'E-mail Address', 'E-mail 1 - Value', 'E-Mail-Adresse'],
      'Adres e-mail',
    ],
    birthDate: [
      ...['Birthday', 'Date of Birth', 'Birth Date', 'Geburtsdatum', 'Data urodzenia'],
      ...['Дата народження', 'Дата народж.'],
    ],
    notes: ['Notes', 'Note', 'Memo', 'Notizen', 'Bemerkungen', 'Uwagi', 'Примітки'],
    allergies: ['Allergies', 'Allergien', 'Alergie', 'Алергії', 'Known allergies', 'Uczulenia'],
    contraindications: ['Contra-indications', 'Przeciwwskazania', 'Medical history'],
  };

  test.each(Object.entries(HEADERS_BY_FIELD))('the headers for %s are known', (field, headers) => {
    const fieldsByHeader = headers.map((header) => [header, mapHeaders([header])[0]]);
    expect(fieldsByHeader).toEqual(headers.map((header) => [header, field]));
  });

  test.each(['Phone 1 - Label', 'E-mail Display Name', "Assistant's Phone", 'Business Name'])(
    '%s is left out',
    (header) => {
      expect(mapHeaders([header])).toEqual([null]);
    },
  );

  test('Name beside Vorname is the surname', async () => {
    expect(await parseLines('Name;Vorname', 'Öhler;Jörg')).toMatchObject([
      { fullName: 'Jörg Öhler' },
    ]);
  });

  test('Name beside Surname is the first name', async () => {
    expect(await parseLines('Name,Surname', 'Marta,Nowak')).toMatchObject([
      { fullName: 'Marta Nowak' },
    ]);
  });

  test('first and last name win over a display name', async () => {
    expect(await parseLines('Vorname;Nachname;Name', 'Jörg;Öhler;Jo')).toMatchObject([
      { fullName: 'Jörg Öhler' },
    ]);
  });
});
