import { defineTranslations } from '@/data/translations/defineTranslations';

export const clientImport = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
