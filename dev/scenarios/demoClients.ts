import type { ClientInput } from '@/lib/clients/clientSchema';
import { addLocalDays, type LocalDate } from '@/utils/localDate';

/** Invented people. The first five have today's visits, in the order that `demo.ts` expects. */
export function buildDemoClients(today: LocalDate): Partial<ClientInput>[] {
  // Leap years, so that a birthday on 29 February exists.
  const buildBirthDate = (year: number, daysUntilBirthday: number): LocalDate =>
    `${year}${addLocalDays(today, daysUntilBirthday).slice(4)}`;

  return [
    {
      fullName: 'Anna Schneider',
      phone: '+49 151 5550 182',
      email: 'anna.schneider@example.com',
      birthDate: buildBirthDate(1992, 140),
      skinType: 'sensitive',
      skinCondition: 'Dry cheeks, mild rosacea',
      contraindications: 'Isotretinoin until March',
      notes: 'Prefers late mornings.',
      allergies: [
        { substance: 'Lidocaine', details: 'swelling within minutes' },
        { substance: 'Latex', details: 'contact rash' },
      ],
    },
    {
      fullName: 'Olena Koval',
      phone: '+380 50 555 01 90',
      birthDate: buildBirthDate(1984, 12),
      skinType: 'oily',
    },
    {
      fullName: 'Marta Nowak',
      phone: '+48 600 111 222',
      email: 'marta@example.com',
      skinType: 'combination',
      allergies: [{ substance: 'Salicylic acid', details: 'burning, redness' }],
    },
    {
      fullName: 'Zofia Wójcik',
      phone: '+48 512 555 016',
      birthDate: buildBirthDate(1988, 0),
      skinType: 'normal',
    },
    {
      fullName: 'Lea Brandt',
      phone: '+49 160 5550 127',
      email: 'lea@example.com',
      skinType: 'dry',
    },
    { fullName: 'Agata Kamińska', phone: '+48 600 555 014', birthDate: buildBirthDate(1996, 4) },
    {
      fullName: 'Hanna Bondar',
      phone: '+380 67 555 01 33',
      contraindications: 'Pregnancy, due in June',
    },
    { fullName: 'Jörg Öhler', phone: '+49 171 5550 001', skinType: 'oily' },
    { fullName: 'Ірина Ґудзь', phone: '+380 67 555 00 01', birthDate: buildBirthDate(1980, 25) },
    {
      fullName: 'Łucja Sikora',
      phone: '+48 600 555 031',
      allergies: [{ substance: 'Nickel', details: '' }],
    },
    { fullName: 'Emma Fischer', phone: '+49 152 5550 144', skinType: 'normal' },
    { fullName: 'Clara Moreau', email: 'clara@example.com' },
    { fullName: 'Daria Melnyk', phone: '+380 63 555 02 18' },
    { fullName: 'Julia Becker', phone: '+49 176 5550 290', skinType: 'dry' },
    { fullName: 'Karolina Mazur', phone: '+48 695 555 072' },
    { fullName: 'Mia Hoffmann', phone: '+49 157 5550 311' },
    { fullName: 'Natalia Lis', phone: '+48 731 555 208' },
    { fullName: 'Sophie Keller', phone: '+49 170 5550 463', birthDate: buildBirthDate(2000, 200) },
    { fullName: 'Tetiana Shevchuk', phone: '+380 97 555 04 75' },
    { fullName: 'Victoria Hale', phone: '+44 7700 900 123' },
    { fullName: 'Weronika Pawlak', phone: '+48 788 555 649' },
    { fullName: 'Yvonne Richter', phone: '+49 162 5550 578' },
  ];
}
