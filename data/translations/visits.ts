import { defineTranslations } from '@/data/translations/defineTranslations';

export const visits = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
