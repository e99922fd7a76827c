import * as v from 'valibot';

import { createClientSchema, EMPTY_CLIENT_INPUT } from '@/lib/clients/clientSchema';
import { buildClientValues } from '@/tests/support/records';

/** Message keys by field path. */
function findErrors(input) {
  const { issues = [] } = v.safeParse(createClientSchema('2027-01-12'), {
    ...EMPTY_CLIENT_INPUT,
    fullName: 'Marta Nowak',
    ...input,
  });
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}

test('stores empty optional fields as null', () => {
  expect(buildClientValues({ notes: ' \n ' })).toEqual({
    fullName: 'Marta Nowak',
    phone: null,
    email: null,
    birthDate: null,
    skinType: null,
    skinCondition: null,
    contraindications: null,
    notes: null,
    allergies: [],
  });
});

test.each([
  ['fullName', 'A'.repeat(120)],
  ['phone', '123456'],
  ['phone', '1'.repeat(20)],
  ['phone', '+48 (22) 555-01-01'],
  ['email', 'jörg+salon@müller.de'],
  ['birthDate', '2027-01-12'],
  ['birthDate', '1992-02-29'],
])('accepts %s %s', (field, text) => {
  expect(findErrors({ [field]: text })).toEqual({});
});

test.each([
  ['fullName', '  ', 'validation.nameRequired'],
  ['fullName', 'A'.repeat(121), 'validation.nameTooLong'],
  ['phone', '12345', 'validation.phoneInvalid'],
  ['phone', '1'.repeat(21), 'validation.phoneInvalid'],
  ['phone', '600 111 222 ext', 'validation.phoneInvalid'],
  ['email', 'marta@example', 'validation.emailInvalid'],
  ['email', 'marta nowak@example.com', 'validation.emailInvalid'],
  ['birthDate', '2027-01-13', 'validation.birthDateInFuture'],
  ['birthDate', '1991-02-29', 'validation.dateInvalid'],
])('rejects %s %s with %s', (field, text, expectedKey) => {
  expect(findErrors({ [field]: text })).toEqual({ [field]: expectedKey });
});

test('cleans a pasted phone, then accepts it', () => {
  const { phone } = buildClientValues({ phone: '\u202A+48\u00A0600\u2011111\u2011222\u202C' });
  expect(phone).toBe('+48 600-111-222');
});

describe('allergies', () => {
  test('points at the second of two equal substances', () => {
    const allergies = [
      { substance: 'Lidocaine', details: 'swelling' },
      { substance: ' lidocaine ', details: 'rash' },
    ];
    expect(findErrors({ allergies })).toEqual({
      'allergies.1.substance': 'validation.allergyDuplicate',
    });
  });

  test('requires a substance for details', () => {
    expect(findErrors({ allergies: [{ substance: '', details: 'rash' }] })).toEqual({
      'allergies.0.substance': 'validation.substanceRequired',
    });
  });

  test('drops a row that was left empty', () => {
    const { allergies } = buildClientValues({ allergies: [{ substance: ' ', details: '' }] });
    expect(allergies).toEqual([]);
  });
});
