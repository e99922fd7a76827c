import { defineTranslations } from '@/data/translations/defineTranslations';

export const schedule = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
