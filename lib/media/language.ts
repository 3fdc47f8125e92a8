import isoLanguages from 'iso-639-2/index.json';

interface Language {
  code: string;
  name: string;
}

/** Undetermined, uncoded and no linguistic content. */
const UNTAGGED_CODES = ['und', 'mis', 'zxx'];
/** Withdrawn codes that Java and Android still write. */
const CURRENT_CODES = new Map([
  ['iw', 'he'],
  ['in', 'id'],
]);

/** Languages of ISO 639-3 that films use and the ISO 639-2 table lacks. */
const ADDITIONAL_LANGUAGES: Language[] = [
  { code: 'cmn', name: 'Mandarin' },
  { code: 'yue', name: 'Cantonese' },
];
/** The scripts and regions by which releases distinguish two tracks of one language. */
const VARIANT_NAMES = new Map([
  ['hans', 'Simplified'],
  ['hant', 'Traditional'],
  ['latn', 'Latin'],
  ['cyrl', 'Cyrillic'],
  ['419', 'Latin America'],
]);
const REGION_PATTERN = /^[a-z]{2}$/;

let languagesByKey: Map<string, Language> | undefined;

function createLanguageIndex(): Map<string, Language> {
  const index = new Map(ADDITIONAL_LANGUAGES.map((language) => [language.code, language]));
  for (const { name: fullName, iso6391, iso6392B, iso6392T } of isoLanguages) {
    // The standard lists synonyms and qualifiers: "Spanish; Castilian", "Greek, Modern (1453-)".
    const language = { code: iso6391 ?? iso6392B, name: fullName.split(/[;,(]/)[0].trim() };
    for (const code of [iso6391, iso6392B, iso6392T]) if (code) index.set(code, language);
    if (iso6391 && language.name.length > 3) index.set(language.name.toLowerCase(), language);
  }
  return index;
}

/** Looks up an ISO 639-1 or 639-2 code, a BCP 47 tag or an English name. */
export function findLanguage(tag: string): Language | undefined {
  languagesByKey ??= createLanguageIndex();
  const key = tag.toLowerCase().split(/[-_]/)[0];
  return UNTAGGED_CODES.includes(key) ? undefined : languagesByKey.get(CURRENT_CODES.get(key) ?? key);
}

/** Gives `de` for `de`, `ger`, `deu` and `de-AT`. Keeps an unlisted code, and drops anything else. */
export function normalizeLanguage(tag = ''): string | undefined {
  const code = tag.trim().toLowerCase();
  const isUnlistedCode = /^[a-z]{2,3}$/.test(code) && !UNTAGGED_CODES.includes(code);
  return findLanguage(code)?.code ?? (isUnlistedCode ? code : undefined);
}

/** `Traditional` for `zh-Hant` and `BR` for `pt-BR`. Undefined for a tag with no script or region. */
export function getLanguageVariant(tag = ''): string | undefined {
  const [, subtag = ''] = tag.toLowerCase().split('-');
  return VARIANT_NAMES.get(subtag) ?? (REGION_PATTERN.test(subtag) ? subtag.toUpperCase() : undefined);
}

export function getLanguageName(code: string): string {
  return findLanguage(code)?.name ?? code.toUpperCase();
}
