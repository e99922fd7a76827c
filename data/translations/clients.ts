import { defineTranslations } from '@/data/translations/defineTranslations';

export const clients = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
