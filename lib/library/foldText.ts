const COMBINING_MARKS = /[\u0300-\u036f]/g;
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
/** Letters that Unicode does not decompose into a base letter and a mark. */
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
/** No file name contains it. */
const SEPARATOR = '\0';

/** Removes case and accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter]);
}

/** Transforms all texts in one call, because Hermes on Android crosses into Java for each Unicode operation. */
export function transformTexts(texts: string[], transform: (text: string) => string): string[] {
  return texts.length === 0 ? [] : transform(texts.join(SEPARATOR)).split(SEPARATOR);
}
