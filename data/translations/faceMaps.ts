import { defineTranslations } from '@/data/translations/defineTranslations';

export const faceMaps = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
