import type { AppLifecycle, KeyValueStorage } from '@/services/system';
import { createEmitter } from '@/utils/emitter';

import { START_TIME_MS } from './data';

export function createFakeClock() {
  let timeMs = START_TIME_MS;
  return { getTimeMs: () => timeMs, advance: (elapsedMs: number) => void (timeMs += elapsedMs) };
}

export type FakeClock = ReturnType<typeof createFakeClock>;

export function createFakeStorage() {
  const entries = new Map<string, string>();
  const service = {
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null] as const),
    multiSet: jest.fn(async (updates: [string, string][]) =>
      updates.forEach(([key, text]) => entries.set(key, text)),
    ),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  } satisfies KeyValueStorage;
  return { ...service, entries };
}

export function createFakeLifecycle() {
  const emitter = createEmitter<{ foreground: boolean; openFile: string }>();
  const service: AppLifecycle = {
    addForegroundListener: (listener) => emitter.addListener('foreground', listener),
    addOpenFileListener: (listener) => emitter.addListener('openFile', listener),
  };
  return {
    ...service,
    setForeground: (isForeground: boolean) => emitter.emit('foreground', isForeground),
    openFile: (uri: string) => emitter.emit('openFile', uri),
  };
}

/** Brightness or system volume. */
export function createFakeLevel(initialLevel: number) {
  const state = { level: initialLevel };
  return {
    state,
    getLevel: async () => state.level,
    setLevel: async (level: number) => void (state.level = level),
    restoreLevel: async () => void (state.level = initialLevel),
  };
}
