import { defineTranslations } from '@/data/translations/defineTranslations';

export const settings = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
