import { designEqualizer } from './equalizerDesign';
import { FLAT_GAINS } from './equalizerSettings';
import type { AudioParameters } from './parameters';
import { SOFT_CLIP_CURVE, SOFT_CLIP_INPUT_RANGE } from './softClip';
import type { GraphContext, GraphNode, GraphParam } from './webAudioTypes';

/** The audio thread may have rendered past `currentTime`, and would enter a ramp that starts there midway. */
const RAMP_LEAD_S = 0.02;
const RAMP_DURATION_S = 0.05;
const MIN_RAMP_DURATION_S = 0.005;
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

  const rampsByParam = new Map<GraphParam, { target: number; endTime: number }>();

  function moveParam(param: GraphParam, target: number, isSmoothed: boolean): void {
    const previousRamp = rampsByParam.get(param);
    if (previousRamp?.target === target) return;
    if (!previousRamp || !isSmoothed) {
      const endTime = Math.max(context.currentTime, previousRamp?.endTime ?? 0);
      param.setValueAtTime(target, endTime);
      rampsByParam.set(param, { target, endTime });
      return;
    }

    // A ramp starts where the previous event ends, so during a drag the ramps join up.
    const startTime = context.currentTime + RAMP_LEAD_S;
    if (startTime > previousRamp.endTime) param.setValueAtTime(previousRamp.target, startTime);
    const endTime = Math.max(startTime + RAMP_DURATION_S, previousRamp.endTime + MIN_RAMP_DURATION_S);
    param.linearRampToValueAtTime(target, endTime);
    rampsByParam.set(param, { target, endTime });
  }

  return {
    input: nodes[0],
    setParameters({ filters, gain, softClipCurve }, outputGain, isSmoothed) {
      const setTarget = (param: GraphParam, target: number): void => moveParam(param, target, isSmoothed);
      const isBypassed = softClipCurve.length === 0;
      filters.forEach(({ gainDb }, index) => setTarget(filterNodes[index].gain, gainDb));
      setTarget(driveNode.gain, isBypassed ? gain / SOFT_CLIP_INPUT_RANGE / SOFT_CLIP_BYPASS_FACTOR : gain);
      setTarget(outputNode.gain, isBypassed ? outputGain * SOFT_CLIP_BYPASS_FACTOR : outputGain);
    },
  };
}
