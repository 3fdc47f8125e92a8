export const BYTES_PER_MEGABYTE = 1_000_000;

const MEGABYTES_PATTERN = /^(\d{1,6}([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Reads a typed number of megabytes, with a decimal point or comma. Null for anything else. */
export function parseTargetSizeBytes(text: string): number | null {
  if (!MEGABYTES_PATTERN.test(text.trim())) return null;
  return Math.round(Number(text.replace(',', '.')) * BYTES_PER_MEGABYTE) || null;
}
