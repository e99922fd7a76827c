import { defineTranslations } from '@/data/translations/defineTranslations';

export const reminders = defineTranslations({ en: {}, uk: {}, pl: {}, de: {} });
