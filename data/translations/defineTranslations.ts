/** The keys of `English`, plus the `PluralForm` variants of each key that ends in `_other`. */
type Translation<English, PluralForm extends string> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key], PluralForm>;
} & {
  [
    Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_${PluralForm}` : never
  ]: string;
};

interface Translations<English> {
  en: English;
  uk: Translation<NoInfer<English>, 'few' | 'many'>;
  pl: Translation<NoInfer<English>, 'few' | 'many'>;
  de: Translation<NoInfer<English>, never>;
}

/** Types one feature's texts against English, so that a missing key fails compilation. */
export function defineTranslations<English>(
  translations: Translations<English>,
): Translations<English> {
  return translations;
}
