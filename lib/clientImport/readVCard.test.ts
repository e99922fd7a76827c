import { readVCard } from '@/lib/clientImport/readVCard';
import { parseLines, reviewLines } from '@/tests/support/clientLists';

function buildCard(...lines) {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD'];
}

async function parseCard(...lines) {
  const [client] = await parseLines(...buildCard(...lines));
  return client;
}

test('an iOS 3.0 card is read with grouped properties, folding and escapes', async () => {
  const client = await parseCard(
    'VERSION:3.0',
    'N:Nowak;Marta;;;',
    'FN:Marta Nowak',
    'item1.EMAIL;type=INTERNET;type=pref:marta@example.com',
    'NOTE:Mornings\\, if possible\\nNo per',
    ' fume',
    'BDAY;value=date:1988-04-23',
  );
  expect(client).toMatchObject({
    fullName: 'Marta Nowak',
    email: 'marta@example.com',
    notes: 'Mornings, if possible\nNo perfume',
    birthDate: '1988-04-23',
  });
});

test('a 4.0 card is read with a tel: URI and a compact date', async () => {
  const client = await parseCard(
    'VERSION:4.0',
    'FN:Lea Brandt',
    'TEL;VALUE=uri;TYPE="voice,cell":tel:+49-160-0000002',
    'BDAY:19900201',
  );
  expect(client).toMatchObject({ phone: '+49-160-0000002', birthDate: '1990-02-01' });
});

test('the structured name is used when there is no formatted name', async () => {
  expect(await parseCard('N:Nowak\\;Lis;Marta;Anna;;')).toMatchObject({
    fullName: 'Marta Anna Nowak;Lis',
  });
});

test('quoted-printable text is decoded with its own charset', async () => {
  const client = await parseCard('FN;CHARSET=windows-1250;QUOTED-PRINTABLE:=A3ucja');
  expect(client.fullName).toBe('Łucja');
});

test('a soft line break may split a character', async () => {
  const client = await parseCard('FN;ENCODING=QUOTED-PRINTABLE:J=C3=', '=B6rg');
  expect(client.fullName).toBe('Jörg');
});

test('spaces after a soft line break are ignored', async () => {
  const client = await parseCard('FN;ENCODING=QUOTED-PRINTABLE:Mar=  ', 'ta');
  expect(client.fullName).toBe('Marta');
});

test('invalid bytes in a name refuse the file', () => {
  const text = buildCard('FN;ENCODING=QUOTED-PRINTABLE:J=F6rg').join('\n');
  expect(() => readVCard(text, 'UTF-8')).toThrow(
    expect.objectContaining({ reason: 'invalidEncoding' }),
  );
});

test('invalid bytes in a property that is left out are harmless', async () => {
  const client = await parseCard('FN:Marta', 'ORG;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=80');
  expect(client.fullName).toBe('Marta');
});

test('a mobile number wins over a fax and a landline', async () => {
  const client = await parseCard(
    'FN:Marta',
    'TEL;FAX:111111',
    'TEL;HOME:222222',
    'TEL;CELL:333333',
  );
  expect(client).toMatchObject({ phone: '333333', notes: 'Phone: 222222\nPhone: 111111' });
});

test.each(['BDAY:--0719', 'BDAY:--07-19', 'BDAY;X-APPLE-OMIT-YEAR=1900:1900-07-19'])(
  '%s has no year',
  async (line) => {
    expect(await parseCard('FN:Marta', line)).toMatchObject({
      birthDate: null,
      notes: 'Date of birth: 19 July',
    });
  },
);

test('a card without a name is rejected with its position', async () => {
  const review = await reviewLines([...buildCard('FN:Marta'), ...buildCard('TEL:600111222')]);
  expect(review.rejectedRows).toMatchObject([{ rowNumber: 2, cells: ['600111222'] }]);
});

test('an address and a photo are listed as left out', () => {
  const text = buildCard('FN:Marta', 'ADR:;;Main St', 'PHOTO;ENCODING=b:AAAA', ' BBBB').join('\n');
  const leftOutColumns = readVCard(text, 'UTF-8').columns.filter(({ field }) => field === null);
  expect(leftOutColumns.map(({ header }) => header)).toEqual(['ADR', 'PHOTO']);
});
