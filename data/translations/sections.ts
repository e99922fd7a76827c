import { defineTranslations } from '@/data/translations/defineTranslations';

export const sections = defineTranslations({
  en: {
    Schedule: 'Schedule',
    Clients: 'Clients',
    Procedures: 'Procedures',
    Income: 'Income',
    Settings: 'Settings',
  },
  uk: {
    Schedule: 'Розклад',
    Clients: 'Клієнти',
    Procedures: 'Процедури',
    Income: 'Дохід',
    Settings: 'Налаштування',
  },
  pl: {
    Schedule: 'Grafik',
    Clients: 'Klienci',
    Procedures: 'Zabiegi',
    Income: 'Przychód',
    Settings: 'Ustawienia',
  },
  de: {
    Schedule: 'Termine',
    Clients: 'Kunden',
    Procedures: 'Leistungen',
    Income: 'Umsatz',
    Settings: 'Einstellungen',
  },
});
