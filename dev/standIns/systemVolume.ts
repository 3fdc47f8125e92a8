import type { SystemVolume } from '@/services/system';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

const INITIAL_LEVEL = 0.8;

/** A page cannot set the computer's volume, so each of the preview's outputs scales itself by this level. */
export interface PreviewVolume extends SystemVolume {
  /** Calls `listener` now and after each change. */
  observeLevel(listener: (level: number) => void): Unsubscribe;
}

export function createSystemVolume(): PreviewVolume {
  const emitter = createEmitter<{ change: number }>();
  let currentLevel = INITIAL_LEVEL;
  return {
    getLevel: async () => currentLevel,
    async setLevel(level) {
      currentLevel = level;
      emitter.emit('change', level);
    },
    observeLevel(listener) {
      listener(currentLevel);
      return emitter.addListener('change', listener);
    },
  };
}

export function createVolumeNode(context: AudioContext, systemVolume: PreviewVolume): AudioNode {
  const node = context.createGain();
  systemVolume.observeLevel((level) => (node.gain.value = level));
  node.connect(context.destination);
  return node;
}
