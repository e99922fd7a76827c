// Hermes has no Intl.PluralRules; without it i18next gives Polish and Ukrainian two forms.
import 'intl-pluralrules';

import { createInstance, type i18n, type ParseKeys } from 'i18next';

import type { Language } from '@/constants/enums';
import { selectTranslations, type EnglishTranslations } from '@/data/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishTranslations };
  }
}

export type MessageKey = ParseKeys;

const instances = new Map<Language, i18n>();

/** Returns the i18next instance of `language`. Outside React, translate with `getI18n(…).t`. */
export function getI18n(language: Language): i18n {
  const cachedInstance = instances.get(language);
  if (cachedInstance) return cachedInstance;

  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: selectTranslations(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instances.set(language, instance);
  return instance;
}
