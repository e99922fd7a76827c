import { defineTranslations } from '@/data/translations/defineTranslations';

export const errors = defineTranslations({
  en: {
    saveFailed: 'Could not save. Nothing was changed. Please try again.',
    storageFull: 'The device is out of storage. Free some space and try again.',
    recordMissing: 'This record has been deleted.',
    loadFailedTitle: 'Could not load this',
    loadFailedText: 'Your records have not been changed.',
    crashTitle: 'Something went wrong',
    crashText: 'Everything you saved is still on this device.',
  },
  uk: {
    saveFailed: 'Не вдалося зберегти. Нічого не змінено. Спробуйте ще раз.',
    storageFull: 'На пристрої бракує пам’яті. Звільніть місце та спробуйте ще раз.',
    recordMissing: 'Цей запис видалено.',
    loadFailedTitle: 'Не вдалося завантажити',
    loadFailedText: 'Ваші записи не змінено.',
    crashTitle: 'Щось пішло не так',
    crashText: 'Усе збережене залишилося на цьому пристрої.',
  },
  pl: {
    saveFailed: 'Nie udało się zapisać. Nic nie zostało zmienione. Spróbuj ponownie.',
    storageFull: 'Brak miejsca na urządzeniu. Zwolnij miejsce i spróbuj ponownie.',
    recordMissing: 'Ten wpis został usunięty.',
    loadFailedTitle: 'Nie udało się wczytać',
    loadFailedText: 'Twoje dane nie zostały zmienione.',
    crashTitle: 'Coś poszło nie tak',
    crashText: 'Wszystkie zapisane dane nadal są na tym urządzeniu.',
  },
  de: {
    saveFailed: 'Speichern fehlgeschlagen. Nichts wurde geändert. Bitte erneut versuchen.',
    storageFull: 'Der Gerätespeicher ist voll. Bitte Platz schaffen und erneut versuchen.',
    recordMissing: 'Dieser Eintrag wurde gelöscht.',
    loadFailedTitle: 'Laden fehlgeschlagen',
    loadFailedText: 'Ihre Daten wurden nicht verändert.',
    crashTitle: 'Etwas ist schiefgelaufen',
    crashText: 'Alles Gespeicherte ist weiterhin auf diesem Gerät.',
  },
});
