/** Leaves room under the file systems' 255 bytes for the suffix and the album's duplicate counter. */
const MAX_STEM_BYTES = 200;
const FALLBACK_STEM = 'Video';
const SUFFIX = ' (Offcut)';
const EXTENSION = '.mp4';
/** Control characters, bidirectional overrides, unpaired surrogates, and what FAT and exFAT reject. */
const FORBIDDEN_CHARACTERS = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff"*/:<>?\\|]/gu;
/** A leading dot hides the file from the gallery, and a leading dash reads as a command-line option. */
const FORBIDDEN_PREFIX = /^[\s.-]+/;
const EXISTING_SUFFIX = / \(Offcut\)( \(\d+\))?$/;

export function createOutputFileName(title: string): string {
  const safeTitle = title
    .replace(EXISTING_SUFFIX, '')
    .replace(FORBIDDEN_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(FORBIDDEN_PREFIX, '');
  const stem = truncateUtf8(safeTitle, MAX_STEM_BYTES).trim() || FALLBACK_STEM;
  return `${stem}${SUFFIX}${EXTENSION}`;
}

function truncateUtf8(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let sizeBytes = 0;
  for (const character of text) {
    sizeBytes += encoder.encode(character).length;
    if (sizeBytes > maxBytes) break;
    truncatedText += character;
  }
  return truncatedText;
}
