import type { KeyValueStorage } from '@/services/system';
import { createState, type ReadonlyState } from '@/stores/state';

export interface WriteQueue {
  /** True while a failed write waits for the next `flush`. */
  hasFailed$: ReadonlyState<boolean>;
  /** A null `text` removes the key. */
  enqueue(key: string, text: string | null): void;
  /** Resolves when every enqueued write has been attempted. */
  flush(): Promise<void>;
}

/** Writes in order and without timers, which Android stops on a locked phone. */
export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const hasFailed$ = createState(false);
  let pendingWrites = new Map<string, string | null>();
  let lastFlush = Promise.resolve();

  async function writePending(): Promise<void> {
    if (pendingWrites.size === 0) return;
    const writes = [...pendingWrites];
    pendingWrites = new Map();
    const updates = writes.filter((write): write is [string, string] => write[1] !== null);
    const removedKeys = writes.filter(([, text]) => text === null).map(([key]) => key);
    try {
      if (updates.length > 0) await storage.multiSet(updates);
      if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
      hasFailed$.set(false);
    } catch {
      pendingWrites = new Map([...writes, ...pendingWrites]);
      hasFailed$.set(true);
    }
  }

  function flush(): Promise<void> {
    lastFlush = lastFlush.then(writePending);
    return lastFlush;
  }

  return {
    hasFailed$,
    flush,
    enqueue(key, text) {
      pendingWrites.set(key, text);
      void flush();
    },
  };
}
