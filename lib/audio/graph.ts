import { createEffectChain } from './effectChain';
import type { AudioGraph, PcmQueue, PcmQueueOptions } from './graphTypes';
import type { AudioParameters } from './parameters';
import type { GraphBackend } from './webAudioTypes';

/** Covers the audio thread's current callback and the time to fill the queue. */
const SCHEDULING_MARGIN_MS = 40;
const CROSSFADE_DURATION_S = 0.015;

/** The graph of the phone and of the preview, on the nodes that `backend` supplies. */
export function createAudioGraph(backend: GraphBackend, onError: (error: unknown) => void): AudioGraph {
  const { context } = backend;
  const effectChain = createEffectChain(context, backend.destination);
  let requestedState: 'running' | 'suspended' | 'closed' = 'suspended';
  let lastStateChange = Promise.resolve();
  /** Includes the queues that were stopped and are still fading out. */
  let activeQueueCount = 0;
  let runningQueueCount = 0;
  let settings: { parameters: AudioParameters; outputGain: number } | null = null;

  function applySettings(): void {
    if (settings) effectChain.setParameters(settings.parameters, settings.outputGain, activeQueueCount > 0);
  }

  /** react-native-audio-api runs state changes on a thread pool, where a later one can overtake an earlier one. */
  function enqueueStateChange(changeState: () => Promise<void>): Promise<void> {
    lastStateChange = lastStateChange.then(changeState).catch(onError);
    return lastStateChange;
  }

  function applyStateWhenIdle(): void {
    if (activeQueueCount > 0) return;
    if (requestedState === 'suspended') void enqueueStateChange(() => context.suspend());
    if (requestedState === 'closed') void enqueueStateChange(() => context.close());
  }

  function startQueue({ startTimeMs, envelope, ...sourceOptions }: PcmQueueOptions): PcmQueue {
    const startTime = startTimeMs / 1000;
    applySettings();
    const envelopeNode = context.createGain();
    envelopeNode.gain.setValueAtTime(envelope[0].gain, context.currentTime);
    for (const { gain, timeMs } of envelope) envelopeNode.gain.linearRampToValueAtTime(gain, timeMs / 1000);
    envelopeNode.connect(effectChain.input);
    const crossfadeNode = context.createGain();
    crossfadeNode.gain.setValueAtTime(0, context.currentTime);
    crossfadeNode.gain.setValueAtTime(0, startTime);
    crossfadeNode.gain.linearRampToValueAtTime(1, startTime + CROSSFADE_DURATION_S);
    crossfadeNode.connect(envelopeNode);
    const source = backend.startSource({ ...sourceOptions, startTime, destination: crossfadeNode });
    activeQueueCount += 1;
    runningQueueCount += 1;

    return {
      enqueue: source.enqueue,
      stop(timeMs) {
        runningQueueCount -= 1;
        const stopTime = Math.max(timeMs / 1000, startTime + CROSSFADE_DURATION_S);
        crossfadeNode.gain.setValueAtTime(1, stopTime);
        crossfadeNode.gain.linearRampToValueAtTime(0, stopTime + CROSSFADE_DURATION_S);
        source.stop(stopTime + CROSSFADE_DURATION_S, () => {
          crossfadeNode.disconnect();
          envelopeNode.disconnect();
          activeQueueCount -= 1;
          applyStateWhenIdle();
        });
      },
    };
  }

  return {
    getTimeMs: () => context.currentTime * 1000,
    getLatencyMs: backend.getOutputLatencyMs,
    getLeadTimeMs: (speed) => SCHEDULING_MARGIN_MS + backend.getSourceLatencyMs(speed),
    startQueue,
    setParameters(parameters, outputGain) {
      settings = { parameters, outputGain };
      // An idle graph consumes no automation events, and react-native-audio-api holds at most 64 of them.
      // A stopped queue keeps its gain, or its tail would be loud when the sleep timer restores the volume.
      if (runningQueueCount > 0) applySettings();
    },
    resume() {
      requestedState = 'running';
      return enqueueStateChange(() => context.resume());
    },
    suspend() {
      requestedState = 'suspended';
      applyStateWhenIdle();
    },
    close() {
      requestedState = 'closed';
      applyStateWhenIdle();
    },
  };
}
