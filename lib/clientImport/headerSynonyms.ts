import type { ImportField } from '@/lib/clientImport/sourceTable';

// Comma-separated. Letter case, diacritics and punctuation do not matter.

/** Headers besides the app's own labels. */
export const HEADER_SYNONYMS: Partial<Record<ImportField, string>> = {
  fullName: `name, full name, fullname, display name, contact name, name and surname, client,
    customer, patient, kunde, kundin, kundenname, vollständiger name, vor- und nachname,
    name vorname, vorname nachname, anzeigename, klient, klientka, pacjent, nazwa, nazwisko i imię,
    imię nazwisko, nazwisko imię, піб, п.і.б., піп, клієнт, клієнтка, пацієнт, повне ім'я,
    прізвище та ім'я, прізвище і ім'я, ім'я і прізвище, прізвище ім'я, ім'я прізвище,
    прізвище ім'я по батькові`,
  firstName: `first name, given name, forename, vorname, imię, ім'я`,
  middleName: `middle name, additional name, 2. vorname, weitere vornamen, zweiter vorname,
    drugie imię, по батькові`,
  lastName: `last name, family name, surname, nachname, familienname, nazwisko, прізвище`,
  phone: `phone, telephone, tel, mobile, mobile phone, cell, cell phone, contact number,
    telefonnummer, rufnummer, mobil, mobiltelefon, mobilnummer, handy, handynummer, festnetz,
    telefonu, komórka, tel. kom., telefon komórkowy, тел, телефону, мобільний, мобільний телефон,
    моб. тел.`,
  email: `mail, e-mail-adresse, mailadresse, пошта, е-пошта, електронна пошта, ел. адреса,
    електронна адреса, електронної пошти, емейл, імейл`,
  birthDate: `birthday, birth date, dob, born, geburtstag, geb., geb.-datum, geboren, urodziny,
    data ur., день народження, дата народж., дата нар., д.н.`,
  skinType: `rodzaj cery, typ skóry, rodzaj skóry, cera`,
  skinCondition: `skin concerns, hautbild, stan cery`,
  allergyDetails: `allergy details, allergy reaction, reaction, reaktion, reakcja, реакція`,
  contraindications: `contraindication, kontraindikation, gegenanzeigen, przeciwskazania`,
  notes: `note, memo, comment, comments, remarks, notiz, bemerkung, bemerkungen, anmerkungen,
    kommentar, uwagi, notatka, komentarz, opis, примітка, нотатка, нотатки, коментар, коментарі`,
};

/** Words that any header may contain: `Customer Name`, `Telefon klienta`. */
export const OWNER_WORDS = `client, clients, customer, customers, patient, klienta, klientki,
  клієнта`;

/** Words that a phone or e-mail header may contain: `Home Phone`, `E-mail 1 - Value`. */
export const CONTACT_WORDS = `value, number, no, address, primary, main, home, business, work,
  other, contact, nummer, nr, adresse, privat, geschäftlich, weiteres, numer, adres, kontaktowy,
  domowy, służbowy, номер, адреса, контактний, домашній, робочий`;
