import { defineTranslations } from '@/data/translations/defineTranslations';

export const settings = defineTranslations({
  en: {
    theme: 'Theme',
    themeName: { light: 'Light', dark: 'Dark', rose: 'Rose' },
    preferences: 'Preferences',
    language: 'Language',
    currency: 'Currency',
    currencyChanged: 'Only the symbol changed. Prices were not converted.',
    reminder: 'Default reminder',
    data: 'Your data',
    importClients: 'Import clients',
    about: {
      title: 'About and privacy',
      version: 'Version {{version}}',
      summary: 'Your records stay on this device. No account, no server, no tracking.',
      storedTitle: 'What is stored',
      storedText:
        'Clients with their contacts, allergies and contraindications; visits, notes, face maps and photos; your price list and settings.',
      locationTitle: 'Where it is stored',
      locationText:
        'In the app’s private storage, which iCloud and Google backups leave out. Deleting the app deletes all of it.',
      backupTitle: 'The only other copy',
      backupText:
        'A backup file that you create is the only other copy of your records. It holds your clients’ health data and photos and is not encrypted, so keep it where only you can open it. The same goes for exported lists.',
      networkTitle: 'What leaves the device',
      networkText:
        'Nothing, unless you share a file yourself. The app asks the app store only about your subscription. Reminders are created on the device and show the client’s name.',
    },
  },
  uk: {
    theme: 'Тема',
    themeName: { light: 'Світла', dark: 'Темна', rose: 'Рожева' },
    preferences: 'Параметри',
    language: 'Мова',
    currency: 'Валюта',
    currencyChanged: 'Змінився лише символ. Ціни не перераховано.',
    reminder: 'Нагадування',
    data: 'Ваші дані',
    importClients: 'Імпорт клієнтів',
    about: {
      title: 'Дані та приватність',
      version: 'Версія {{version}}',
      summary: 'Ваші записи залишаються на цьому пристрої. Без акаунта, сервера та стеження.',
      storedTitle: 'Що зберігається',
      storedText:
        'Клієнти з контактами, алергіями та протипоказаннями; візити, примітки, карти обличчя й фото; ваш прайс і налаштування.',
      locationTitle: 'Де це зберігається',
      locationText:
        'У закритому сховищі застосунку, яке не потрапляє до резервних копій iCloud і Google. Разом із застосунком видаляються всі дані.',
      backupTitle: 'Єдина інша копія',
      backupText:
        'Створений вами файл резервної копії — єдина інша копія записів. Він містить дані про здоров’я та фото клієнтів і не зашифрований, тож зберігайте його там, куди маєте доступ лише ви. Це стосується й експортованих списків.',
      networkTitle: 'Що залишає пристрій',
      networkText:
        'Нічого, доки ви самі не надішлете файл. Застосунок звертається до магазину лише щодо підписки. Нагадування створюються на пристрої та показують ім’я клієнта.',
    },
  },
  pl: {
    theme: 'Motyw',
    themeName: { light: 'Jasny', dark: 'Ciemny', rose: 'Różowy' },
    preferences: 'Preferencje',
    language: 'Język',
    currency: 'Waluta',
    currencyChanged: 'Zmienił się tylko symbol. Ceny nie zostały przeliczone.',
    reminder: 'Przypomnienie',
    data: 'Twoje dane',
    importClients: 'Importuj klientów',
    about: {
      title: 'Aplikacja i prywatność',
      version: 'Wersja {{version}}',
      summary: 'Twoje dane zostają na tym urządzeniu. Bez konta, serwera i śledzenia.',
      storedTitle: 'Co jest zapisywane',
      storedText:
        'Klienci wraz z kontaktami, alergiami i przeciwwskazaniami; wizyty, notatki, mapy twarzy i zdjęcia; Twój cennik i ustawienia.',
      locationTitle: 'Gdzie są dane',
      locationText:
        'W prywatnej pamięci aplikacji, pomijanej przez kopie iCloud i Google. Usunięcie aplikacji usuwa wszystkie dane.',
      backupTitle: 'Jedyna inna kopia',
      backupText:
        'Utworzony przez Ciebie plik kopii zapasowej to jedyna inna kopia danych. Zawiera dane o zdrowiu i zdjęcia klientów i nie jest zaszyfrowany, więc trzymaj go tam, gdzie tylko Ty masz dostęp. To samo dotyczy wyeksportowanych list.',
      networkTitle: 'Co opuszcza urządzenie',
      networkText:
        'Nic, dopóki nie udostępnisz pliku. Aplikacja pyta sklep wyłącznie o subskrypcję. Przypomnienia powstają na urządzeniu i pokazują imię i nazwisko klienta.',
    },
  },
  de: {
    theme: 'Design',
    themeName: { light: 'Hell', dark: 'Dunkel', rose: 'Rosé' },
    preferences: 'Allgemein',
    language: 'Sprache',
    currency: 'Währung',
    currencyChanged: 'Nur das Symbol wurde geändert. Preise wurden nicht umgerechnet.',
    reminder: 'Erinnerung',
    data: 'Ihre Daten',
    importClients: 'Kunden importieren',
    about: {
      title: 'Info und Datenschutz',
      version: 'Version {{version}}',
      summary: 'Ihre Daten bleiben auf diesem Gerät. Kein Konto, kein Server, kein Tracking.',
      storedTitle: 'Was gespeichert wird',
      storedText:
        'Kunden mit Kontaktdaten, Allergien und Kontraindikationen; Termine, Notizen, Gesichtskarten und Fotos; Ihre Preisliste und Einstellungen.',
      locationTitle: 'Wo es gespeichert wird',
      locationText:
        'Im privaten Speicher der App, den Sicherungen von iCloud und Google auslassen. Wenn Sie die App löschen, werden alle Daten gelöscht.',
      backupTitle: 'Die einzige weitere Kopie',
      backupText:
        'Eine von Ihnen erstellte Sicherungsdatei ist die einzige weitere Kopie Ihrer Daten. Sie enthält Gesundheitsdaten und Fotos Ihrer Kunden und ist nicht verschlüsselt. Bewahren Sie sie so auf, dass nur Sie Zugriff haben. Das gilt auch für exportierte Listen.',
      networkTitle: 'Was das Gerät verlässt',
      networkText:
        'Nichts, solange Sie nicht selbst eine Datei teilen. Die App fragt den Store nur nach Ihrem Abo. Erinnerungen entstehen auf dem Gerät und zeigen den Namen des Kunden.',
    },
  },
});
