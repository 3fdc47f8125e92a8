const EXTENSION_PATTERN = /(?!^)\.([a-z0-9]{1,5})$/i;

/** The lower-case extension without its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}
