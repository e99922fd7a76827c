import { defineTranslations } from '@/data/translations/defineTranslations';

export const recovery = defineTranslations({
  en: {
    damagedTitle: 'Your records did not open',
    damagedText:
      'Nothing has been deleted. Try again, or restore your latest backup. Do not uninstall Glowfile: that erases everything.',
    newerTitle: 'Update Glowfile',
    newerText:
      'Your records were saved by a newer version and are unchanged. Install the update to open them.',
    storageText: 'Your records are unchanged. Free some space on this device and try again.',
  },
  uk: {
    damagedTitle: 'Записи не відкрилися',
    damagedText:
      'Нічого не видалено. Спробуйте ще раз або відновіть останню копію. Не видаляйте Glowfile: це зітре всі дані.',
    newerTitle: 'Оновіть Glowfile',
    newerText:
      'Ваші записи збережено новішою версією, їх не змінено. Встановіть оновлення, щоб їх відкрити.',
    storageText: 'Ваші записи не змінено. Звільніть місце на пристрої та спробуйте ще раз.',
  },
  pl: {
    damagedTitle: 'Nie udało się otworzyć danych',
    damagedText:
      'Nic nie zostało usunięte. Spróbuj ponownie lub przywróć ostatnią kopię. Nie odinstalowuj Glowfile: to usunie wszystko.',
    newerTitle: 'Zaktualizuj Glowfile',
    newerText:
      'Twoje dane pochodzą z nowszej wersji i pozostają bez zmian. Zainstaluj aktualizację, aby je otworzyć.',
    storageText:
      'Twoje dane nie zostały zmienione. Zwolnij miejsce na urządzeniu i spróbuj ponownie.',
  },
  de: {
    damagedTitle: 'Ihre Daten ließen sich nicht öffnen',
    damagedText:
      'Nichts wurde gelöscht. Versuchen Sie es erneut oder laden Sie Ihre letzte Sicherung. Deinstallieren Sie Glowfile nicht: Das löscht alles.',
    newerTitle: 'Glowfile aktualisieren',
    newerText:
      'Ihre Daten stammen aus einer neueren Version und sind unverändert. Installieren Sie das Update, um sie zu öffnen.',
    storageText:
      'Ihre Daten sind unverändert. Schaffen Sie Platz auf dem Gerät und versuchen Sie es erneut.',
  },
});
