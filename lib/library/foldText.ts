const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose, and the curly quotes that the iOS keyboard types for straight ones. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
/** No file name contains it. */
const SEPARATOR = '\0';

/** Removes case and accents, and straightens quotes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}

/** Transforms all texts in one call, because Hermes on Android crosses into Java for each Unicode operation. */
export function transformTexts(texts: string[], transform: (text: string) => string): string[] {
  return texts.length === 0 ? [] : transform(texts.join(SEPARATOR)).split(SEPARATOR);
}
