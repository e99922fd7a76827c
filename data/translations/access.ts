import { defineTranslations } from '@/data/translations/defineTranslations';

export const access = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
