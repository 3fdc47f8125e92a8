import { fonts } from '@/constants/theme';

const GREEK_AND_CYRILLIC = 'U+0370-052F';
const LOCAL_FAMILIES = ['Roboto', 'Arial', 'Liberation Sans', 'DejaVu Sans'];

/** A phone draws the letters that Archivo lacks in its sans-serif font, where a browser would use a serif one. */
export function addFallbackFonts(): void {
  for (const family of Object.values(fonts)) {
    const suffix = family === fonts.medium ? '' : ' Bold';
    const source = LOCAL_FAMILIES.map((name) => `local("${name}${suffix}")`).join(', ');
    document.fonts.add(new FontFace(family, source, { unicodeRange: GREEK_AND_CYRILLIC }));
  }
}
