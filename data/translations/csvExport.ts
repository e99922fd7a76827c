import { defineTranslations } from '@/data/translations/defineTranslations';

// The import recognises `allergyHeader`. After a change, keep the old text in `HEADER_SYNONYMS`.
export const csvExport = defineTranslations({
  en: {
    exportClients: 'Export clients',
    exportVisits: 'Export visits as CSV',
    noClients: 'There are no clients to export yet.',
    noVisits: 'There are no completed visits to export in this period.',
    failed: 'Could not export the file. Please try again.',
    cleanupFailed: 'Could not remove a temporary CSV file. Your records are not affected.',
    allergyHeader: {
      singleAllergy: 'Allergy {{number}}',
      allergyDetails: 'Allergy {{number}} details',
    },
    visitHeader: {
      date: 'Date',
      time: 'Time',
      client: 'Client',
      procedure: 'Procedure',
      duration: 'Duration (min)',
      price: 'Price',
      currency: 'Currency',
    },
  },
  uk: {
    exportClients: 'Експорт клієнтів',
    exportVisits: 'Експорт візитів у CSV',
    noClients: 'Ще немає клієнтів для експорту.',
    noVisits: 'За цей період немає виконаних візитів для експорту.',
    failed: 'Не вдалося експортувати файл. Спробуйте ще раз.',
    cleanupFailed: 'Не вдалося видалити тимчасовий файл CSV. На ваші записи це не впливає.',
    allergyHeader: {
      singleAllergy: 'Алергія {{number}}',
      allergyDetails: 'Алергія {{number}}: деталі',
    },
    visitHeader: {
      date: 'Дата',
      time: 'Час',
      client: 'Клієнт',
      procedure: 'Процедура',
      duration: 'Тривалість (хв)',
      price: 'Ціна',
      currency: 'Валюта',
    },
  },
  pl: {
    exportClients: 'Eksportuj klientów',
    exportVisits: 'Eksportuj wizyty do CSV',
    noClients: 'Nie ma jeszcze klientów do wyeksportowania.',
    noVisits: 'W tym okresie nie ma odbytych wizyt do wyeksportowania.',
    failed: 'Nie udało się wyeksportować pliku. Spróbuj ponownie.',
    cleanupFailed: 'Nie udało się usunąć tymczasowego pliku CSV. Nie wpływa to na Twoje dane.',
    allergyHeader: {
      singleAllergy: 'Alergia {{number}}',
      allergyDetails: 'Alergia {{number}}: szczegóły',
    },
    visitHeader: {
      date: 'Data',
      time: 'Godzina',
      client: 'Klient',
      procedure: 'Zabieg',
      duration: 'Czas trwania (min)',
      price: 'Cena',
      currency: 'Waluta',
    },
  },
  de: {
    exportClients: 'Kunden exportieren',
    exportVisits: 'Termine als CSV exportieren',
    noClients: 'Es gibt noch keine Kunden zum Exportieren.',
    noVisits: 'In diesem Zeitraum gibt es keine erledigten Termine zum Exportieren.',
    failed: 'Die Datei konnte nicht exportiert werden. Bitte erneut versuchen.',
    cleanupFailed:
      'Eine temporäre CSV-Datei ließ sich nicht löschen. Ihre Daten bleiben unberührt.',
    allergyHeader: {
      singleAllergy: 'Allergie {{number}}',
      allergyDetails: 'Allergie {{number}}: Details',
    },
    visitHeader: {
      date: 'Datum',
      time: 'Uhrzeit',
      client: 'Kunde',
      procedure: 'Leistung',
      duration: 'Dauer (Min.)',
      price: 'Preis',
      currency: 'Währung',
    },
  },
});
