import { selectTranslations } from '@/data/translations';

function loadI18nWithoutPluralRules() {
  delete Intl.PluralRules;
  return jest.requireActual('@/lib/i18n');
}

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
}

const { getI18n } = loadI18nWithoutPluralRules();

test.each([
  ['pl', ['1 wizyta', '2 wizyty', '5 wizyt', '22 wizyty']],
  ['uk', ['1 візит', '2 візити', '5 візитів', '22 візити']],
])(
  'selects the %s plural forms on an engine without Intl.PluralRules',
  (language, expectedTexts) => {
    const { t } = getI18n(language);

    expect([1, 2, 5, 22].map((count) => t('common.visitCount', { count }))).toEqual(expectedTexts);
  },
);

test.each(['uk', 'pl', 'de'])(
  'every %s text has the placeholders of its English text',
  (language) => {
    const englishTexts = new Map(flattenTexts(selectTranslations('en')));

    const mismatchedKeys = flattenTexts(selectTranslations(language)).filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(/_(few|many)$/, '_other'));
      return String(listPlaceholders(text)) !== String(listPlaceholders(englishText));
    });

    expect(mismatchedKeys).toEqual([]);
  },
);
