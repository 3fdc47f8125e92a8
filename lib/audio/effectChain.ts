import { designEqualizer } from './equalizerDesign';
import { FLAT_GAINS } from './equalizerSettings';
import type { AudioParameters } from './parameters';
import { SOFT_CLIP_CURVE, SOFT_CLIP_INPUT_RANGE } from './softClip';
import type { GraphContext, GraphNode, GraphParam } from './webAudioTypes';

const SMOOTHING_TIME_CONSTANT_S = 0.02;
/**
 * react-native-audio-api sets a curve only once and processes parallel branches in one buffer, so the soft clip
 * cannot be switched out. Attenuating by this factor before it, and amplifying after it, stays below its knee.
 */
const SOFT_CLIP_BYPASS_FACTOR = 2;

export interface EffectChain {
  input: GraphNode;
  /** Without `isSmoothed` the values jump, which is inaudible only while nothing plays. */
  setParameters(parameters: AudioParameters, outputGain: number, isSmoothed: boolean): void;
}

/** Filters, gain, soft clip and output gain in series. */
export function createEffectChain(context: GraphContext, destination: GraphNode): EffectChain {
  const filterNodes = designEqualizer(FLAT_GAINS).map(({ type, frequencyHz, q }) => {
    const node = context.createBiquadFilter();
    node.type = type;
    node.frequency.setValueAtTime(frequencyHz, 0);
    node.Q.setValueAtTime(q, 0);
    return node;
  });
  const driveNode = context.createGain();
  const softClipNode = context.createWaveShaper();
  softClipNode.curve = Float32Array.from(SOFT_CLIP_CURVE);
  const outputNode = context.createGain();

  const nodes = [...filterNodes, driveNode, softClipNode, outputNode];
  nodes.forEach((node, index) => node.connect(nodes[index + 1] ?? destination));

  const targetsByParam = new Map<GraphParam, number>();

  return {
    input: nodes[0],
    setParameters({ filters, gain, softClipCurve }, outputGain, isSmoothed) {
      const time = context.currentTime;
      function setTarget(param: GraphParam, target: number): void {
        if (targetsByParam.get(param) === target) return;
        targetsByParam.set(param, target);
        if (isSmoothed) param.setTargetAtTime(target, time, SMOOTHING_TIME_CONSTANT_S);
        else param.setValueAtTime(target, time);
      }

      const isBypassed = softClipCurve.length === 0;
      filters.forEach(({ gainDb }, index) => setTarget(filterNodes[index].gain, gainDb));
      setTarget(driveNode.gain, isBypassed ? gain / SOFT_CLIP_INPUT_RANGE / SOFT_CLIP_BYPASS_FACTOR : gain);
      setTarget(outputNode.gain, isBypassed ? outputGain * SOFT_CLIP_BYPASS_FACTOR : outputGain);
    },
  };
}
