import * as v from 'valibot';

const STORAGE_VERSION = 1;
export const KEY_PREFIX = 'offcut/';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(STORAGE_VERSION), data: v.unknown() }),
);

export function getKeyPrefix(collectionName: string): string {
  return `${KEY_PREFIX}${collectionName}/`;
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Undefined for text that is not a valid record of `STORAGE_VERSION`. */
export function parseRecord<Value>(text: string | null, schema: v.GenericSchema<Value>): Value | undefined {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return undefined;
  const record = v.safeParse(schema, envelope.output.data);
  return record.success ? record.output : undefined;
}
