import { defineTranslations } from '@/data/translations/defineTranslations';

export const csvExport = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
