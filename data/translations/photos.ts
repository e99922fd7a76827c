import { defineTranslations } from '@/data/translations/defineTranslations';

export const photos = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
