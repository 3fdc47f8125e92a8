import { opaqueObject } from '@legendapp/state';
import type * as v from 'valibot';

import type { KeyValueStorage } from '@/services/system';
import { createState, type ReadonlyState } from '@/stores/state';

import { getKeyPrefix, KEY_PREFIX, parseRecord, serializeRecord } from './recordFormat';
import { createWriteQueue } from './writeQueue';

/** Records that are stored under one key each, so that an unreadable record loses only itself. */
export interface Collection<Value> {
  records$: ReadonlyState<ReadonlyMap<string, Value>>;
  /** Tracked inside `useSelector` and `observe`. */
  getRecord(id: string): Value | undefined;
  setRecord(id: string, value: Value): void;
  removeRecords(ids: string[]): void;
}

export interface Settings<Values> {
  values$: ReadonlyState<Values>;
  update(changes: Partial<Values>): void;
}

export interface Persistence {
  hasSaveFailed$: ReadonlyState<boolean>;
  createCollection<Value>(name: string, schema: v.GenericSchema<Value>): Collection<Value>;
  /** A collection keyed by video identifier, whose records follow `replaceVideoId`. */
  createVideoCollection<Value extends { videoId: string }>(
    name: string,
    schema: v.GenericSchema<Value>,
  ): Collection<Value>;
  /** Stores each field under its own key. A missing or unreadable field has its default. */
  createSettings<Values extends object>(
    name: string,
    schema: { entries: { [Field in keyof Values]: v.GenericSchema<Values[Field]> } },
    defaults: Values,
  ): Settings<Values>;
  replaceVideoId(previousId: string, nextId: string): void;
  /** Reads every collection and setting created so far. Writing before it has resolved is an error. */
  load(): Promise<void>;
  flush(): Promise<void>;
}

type StoredEntry = readonly [id: string, text: string | null];

export function createPersistence(storage: KeyValueStorage): Persistence {
  const writeQueue = createWriteQueue(storage);
  const loadersByName = new Map<string, (entries: StoredEntry[]) => void>();
  const videoCollections: Collection<{ videoId: string }>[] = [];
  let isLoaded = false;

  function writeRecord(name: string, id: string, value: unknown): void {
    const key = getKeyPrefix(name) + id;
    if (!isLoaded) throw new Error(`Write to key=${key} before persistence.load() resolved`);
    writeQueue.enqueue(key, value === undefined ? null : serializeRecord(value));
  }

  function createCollection<Value>(name: string, schema: v.GenericSchema<Value>): Collection<Value> {
    const records$ = createState<ReadonlyMap<string, Value>>(new Map());
    // An opaque value skips Legend State's deep comparison, whose cost grows with the collection.
    const publishRecords = (records: Map<string, Value>): void => void records$.set(opaqueObject(records));

    loadersByName.set(name, (entries) => {
      const records = new Map<string, Value>();
      for (const [id, text] of entries) {
        const record = parseRecord(text, schema);
        if (record !== undefined) records.set(id, record);
      }
      publishRecords(records);
    });

    return {
      records$,
      getRecord: (id) => records$.get().get(id),
      setRecord(id, value) {
        writeRecord(name, id, value);
        publishRecords(new Map(records$.peek()).set(id, value));
      },
      removeRecords(ids) {
        const records = new Map(records$.peek());
        const removedIds = ids.filter((id) => records.delete(id));
        for (const id of removedIds) writeRecord(name, id, undefined);
        if (removedIds.length > 0) publishRecords(records);
      },
    };
  }

  return {
    hasSaveFailed$: writeQueue.hasFailed$,
    flush: writeQueue.flush,
    createCollection,

    createVideoCollection(name, schema) {
      const collection = createCollection(name, schema);
      videoCollections.push(collection);
      return collection;
    },

    createSettings(name, schema, defaults) {
      const values$ = createState(defaults);
      loadersByName.set(name, (entries) => {
        const textsByField = new Map(entries);
        const values = { ...defaults };
        for (const field in schema.entries) {
          values[field] =
            parseRecord(textsByField.get(field) ?? null, schema.entries[field]) ?? defaults[field];
        }
        values$.set(values);
      });
      return {
        values$,
        update(changes) {
          for (const [field, value] of Object.entries(changes)) writeRecord(name, field, value);
          values$.set({ ...values$.peek(), ...changes });
        },
      };
    },

    replaceVideoId(previousId, nextId) {
      for (const collection of videoCollections) {
        const record = collection.getRecord(previousId);
        if (!record || collection.getRecord(nextId)) continue;
        collection.setRecord(nextId, { ...record, videoId: nextId });
        collection.removeRecords([previousId]);
      }
    },

    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const entries = await storage.multiGet(keys);
      for (const [name, loadEntries] of loadersByName) {
        const prefix = getKeyPrefix(name);
        const ownEntries = entries.filter(([key]) => key.startsWith(prefix));
        loadEntries(ownEntries.map(([key, text]) => [key.slice(prefix.length), text]));
      }
      isLoaded = true;
    },
  };
}
