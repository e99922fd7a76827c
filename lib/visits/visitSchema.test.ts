import * as v from 'valibot';

import { visitSchema } from '@/lib/visits/visitSchema';

const INPUT = {
  clientId: 'client',
  procedureId: 'procedure',
  date: '2027-03-28',
  time: '10:00',
  duration: '45',
  price: '49,90',
  reminderOffsetMin: 180,
  noteBefore: ' Dry skin ',
  noteAfter: '',
};

test('converts the form to columns, with no shift on the day that the clocks change', () => {
  expect(v.parse(visitSchema, INPUT)).toEqual({
    clientId: 'client',
    procedureId: 'procedure',
    startAt: '2027-03-28T10:00',
    durationMin: 45,
    priceMinor: 4990,
    reminderOffsetMin: 180,
    noteBefore: 'Dry skin',
    noteAfter: null,
  });
});

test('stores no reminder as null', () => {
  expect(v.parse(visitSchema, { ...INPUT, reminderOffsetMin: 0 }).reminderOffsetMin).toBeNull();
});

test.each([
  ['clientId', '', 'visits.clientRequired'],
  ['procedureId', '', 'visits.procedureRequired'],
  ['date', '2027-02-30', 'validation.dateInvalid'],
  ['time', '24:00', 'validation.dateInvalid'],
  ['duration', '4', 'validation.durationInvalid'],
  ['duration', '601', 'validation.durationInvalid'],
  ['price', '-5', 'validation.priceInvalid'],
])('rejects %s=%j', (field, value, messageKey) => {
  const { issues } = v.safeParse(visitSchema, { ...INPUT, [field]: value });
  expect(v.flatten(issues).nested).toEqual({ [field]: [messageKey] });
});
