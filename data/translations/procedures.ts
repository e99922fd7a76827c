import { defineTranslations } from '@/data/translations/defineTranslations';

export const procedures = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
