import { readCsv } from '@/lib/clientImport/readCsv';
import { sortByAttention } from '@/lib/clientImport/review';
import { updateColumn } from '@/lib/clientImport/sourceTable';
import { reviewLines, reviewTable } from '@/tests/support/clientLists';
import { buildClientValues } from '@/tests/support/records';

const HEADER = 'Name;Phone;Email;Birthday;Allergies;Contraindications';
const MARTA = buildClientValues({
  fullName: 'Marta Nowak',
  phone: '+48 600 111 222',
  email: 'marta@example.com',
  birthDate: '1988-04-23',
  allergies: [{ substance: 'Lidocaine', details: '' }],
});

function reviewAgainstMarta(...lines) {
  return reviewLines([HEADER, ...lines], { storedClients: [MARTA] });
}

test.each([
  ['phone', 'Marta Nowak;600111222'],
  ['e-mail', 'MARTA NOWAK;700000000;Marta@Example.com'],
  ['birth date', 'Nowak, Marta;;;23.04.1988'],
  ['no contact details', 'Marta Nowak'],
])('the same name with the same %s is a duplicate', async (_, line) => {
  expect(await reviewAgainstMarta(line)).toMatchObject({
    newRows: [],
    duplicateRows: [{ original: MARTA }],
  });
});

test('two people who share a phone are both kept', async () => {
  expect((await reviewAgainstMarta('Ola Nowak;+48 600 111 222')).newRows).toHaveLength(1);
});

test('a namesake with another phone is kept', async () => {
  expect((await reviewAgainstMarta('Marta Nowak;700 000 000')).newRows).toHaveLength(1);
});

test('a row that repeats an earlier row is a duplicate of it', async () => {
  const { duplicateRows } = await reviewLines([HEADER, 'Anna;600111222', 'Anna;600 111 222']);
  expect(duplicateRows).toMatchObject([{ rowNumber: 3, original: { rowNumber: 2 } }]);
});

test('a duplicate names the allergies and contraindications that the client lacks', async () => {
  const { duplicateRows } = await reviewAgainstMarta('Marta Nowak;;;;lidocaine, Latex;Pregnancy');
  expect(duplicateRows[0].missingAlerts).toEqual(['Latex', 'Pregnancy']);
});

test('a missing allergy is named with its details', async () => {
  const { duplicateRows } = await reviewAgainstMarta('Marta Nowak;;;;Latex (rash)');
  expect(duplicateRows[0].missingAlerts).toEqual(['Latex (rash)']);
});

test('a row without a name is rejected with its number', async () => {
  const { rejectedRows } = await reviewLines([HEADER, 'Anna', ' ;600111222']);
  expect(rejectedRows).toMatchObject([{ rowNumber: 3, cells: ['600111222'] }]);
});

test('rows with a warning are sorted first', async () => {
  const review = sortByAttention(await reviewLines([HEADER, 'Anna', 'Zofia;12']));
  expect(review.newRows.map(({ values }) => values.fullName)).toEqual(['Zofia', 'Anna']);
});

test('an ambiguous date column raises a question', async () => {
  const { dateQuestions } = await reviewLines(['Name,Birthday', 'Anna,01/02/1990']);
  expect(dateQuestions).toEqual([{ columnIndex: 1, ambiguousCell: '01/02/1990', answer: null }]);
});

test('the answer decides the dates of the column', async () => {
  const table = readCsv('Name,Birthday\nAnna,01/02/1990');
  const { newRows } = await reviewTable(updateColumn(table, 1, { dateOrder: 'monthFirst' }));
  expect(newRows[0].values.birthDate).toBe('1990-01-02');
});

test('one telling date decides the column without a question', async () => {
  const review = await reviewLines(['Name,Birthday', 'Anna,1/2/1990', 'Marta,4/23/1988']);
  expect(review.dateQuestions).toEqual([]);
  expect(review.newRows[0].values.birthDate).toBe('1990-01-02');
});
