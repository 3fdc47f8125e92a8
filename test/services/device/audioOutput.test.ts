import './support/phone';

import { createAudioParameters } from '@/lib/audio/parameters';
import { createSilence } from '@/lib/audio/pcm';
import { createDeviceAudioOutput } from '@/services/device/audioOutput';
import { flushPromises } from '@/test/support/stores';

const createParam = () => ({ value: 0, setValueAtTime: jest.fn(), linearRampToValueAtTime: jest.fn() });
const createNode = () => ({
  connect: jest.fn(),
  disconnect: jest.fn(),
  gain: createParam(),
  frequency: createParam(),
  Q: createParam(),
});

function createContext() {
  const queueNode = {
    ...createNode(),
    playbackRate: createParam(),
    enqueueBuffer: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    onEnded: null as (() => void) | null,
  };
  const filterNode = createNode();
  return {
    queueNode,
    filterNode,
    currentTime: 10,
    createGain: createNode,
    createBiquadFilter: () => filterNode,
    createWaveShaper: createNode,
    createBuffer: (_channelCount: number, length: number) => ({
      getChannelData: () => new Float32Array(length),
    }),
    createBufferQueueSource: jest.fn(() => queueNode),
    resume: jest.fn(async () => {}),
    suspend: jest.fn(async () => {}),
    close: jest.fn(async () => {}),
  };
}

let mockContext: ReturnType<typeof createContext>;
const mockDisableSessionManagement = jest.fn();

jest.mock('react-native-audio-api', () => ({
  AudioContext: function AudioContext() {
    return mockContext;
  },
  AudioManager: { disableSessionManagement: () => mockDisableSessionManagement() },
}));

function openGraph() {
  mockContext = createContext();
  const onError = jest.fn();
  const graph = createDeviceAudioOutput().openGraph(onError);
  const startQueue = (speed = 1) =>
    graph.startQueue({
      startTimeMs: 11_000,
      speed,
      chunks: [createSilence(128)],
      envelope: [{ timeMs: 11_000, gain: 1 }],
      onChunkEnded() {},
    });
  return { ...mockContext, graph, startQueue, onError };
}

test('leaves the audio session to the video player', () => {
  openGraph();

  expect(mockDisableSessionManagement).toHaveBeenCalled();
});

test('at 1× a queue starts on time, with no pitch correction', () => {
  const { startQueue, createBufferQueueSource, queueNode } = openGraph();

  startQueue(1);

  expect(createBufferQueueSource).toHaveBeenCalledWith({ pitchCorrection: false });
  expect(queueNode.start).toHaveBeenCalledWith(11, 0);
});

test('at 0.25× a queue starts early by the latency of pitch correction', () => {
  const { startQueue, createBufferQueueSource, queueNode } = openGraph();

  startQueue(0.25);

  expect(createBufferQueueSource).toHaveBeenCalledWith({ pitchCorrection: true });
  expect(queueNode.start).toHaveBeenCalledWith(expect.closeTo(10.739, 3), 0);
});

test('the context closes only after the last queue has faded out', async () => {
  const { graph, startQueue, queueNode, close } = openGraph();
  startQueue().stop(12_000);
  graph.close();
  await flushPromises();
  expect(close).not.toHaveBeenCalled();

  queueNode.onEnded?.();
  await flushPromises();

  expect(close).toHaveBeenCalledTimes(1);
});

test('resuming waits for a suspension that is still in progress', async () => {
  const { graph, suspend, resume } = openGraph();
  suspend.mockReturnValue(new Promise(() => {}));

  graph.suspend();
  void graph.resume();
  await flushPromises();

  expect(resume).not.toHaveBeenCalled();
});

test('an idle graph queues no automation events', () => {
  const { graph, filterNode } = openGraph();

  graph.setParameters(createAudioParameters({ volume: 2 }), 1);

  expect(filterNode.gain.setValueAtTime).not.toHaveBeenCalled();
});

test('a change of settings does not reach a queue that is fading out', () => {
  const { graph, startQueue, filterNode } = openGraph();
  startQueue().stop(12_000);

  graph.setParameters(createAudioParameters({ volume: 1 }), 1);

  expect(filterNode.gain.setValueAtTime).not.toHaveBeenCalled();
});

test('a failure to start the output is reported', async () => {
  const { graph, resume, onError } = openGraph();
  resume.mockRejectedValue(new Error('Failed to resume audio context.'));

  await graph.resume();

  expect(onError).toHaveBeenCalledWith(new Error('Failed to resume audio context.'));
});
