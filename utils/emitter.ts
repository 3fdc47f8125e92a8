export type Unsubscribe = () => void;

export interface EventSource<Events> {
  addListener<Name extends keyof Events>(name: Name, listener: (payload: Events[Name]) => void): Unsubscribe;
}

export interface Emitter<Events> extends EventSource<Events> {
  emit<Name extends keyof Events>(name: Name, payload: Events[Name]): void;
}

export function createEmitter<Events>(): Emitter<Events> {
  const listenersByName: { [Name in keyof Events]?: Set<(payload: Events[Name]) => void> } = {};
  return {
    addListener(name, listener) {
      const listeners = (listenersByName[name] ??= new Set());
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(name, payload) {
      for (const listener of [...(listenersByName[name] ?? [])]) listener(payload);
    },
  };
}
