import { defineTranslations } from '@/data/translations/defineTranslations';

export const photos = defineTranslations({
  en: { unreadable: 'The image could not be read.' },
  uk: { unreadable: 'Не вдалося прочитати зображення.' },
  pl: { unreadable: 'Nie udało się odczytać obrazu.' },
  de: { unreadable: 'Das Bild konnte nicht gelesen werden.' },
});
