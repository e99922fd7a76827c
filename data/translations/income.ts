import { defineTranslations } from '@/data/translations/defineTranslations';

export const income = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
