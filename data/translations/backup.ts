import { defineTranslations } from '@/data/translations/defineTranslations';

export const backup = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
