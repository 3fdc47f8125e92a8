import type { PcmChunk } from './types';

export function createSilence(frameCount: number): PcmChunk {
  return { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
}

/** A view of the same samples, not a copy. */
export function sliceChunk({ left, right }: PcmChunk, startFrame: number, endFrame?: number): PcmChunk {
  return { left: left.subarray(startFrame, endFrame), right: right.subarray(startFrame, endFrame) };
}

export function copyChunk(source: PcmChunk, destination: PcmChunk, destinationFrame: number): void {
  destination.left.set(source.left, destinationFrame);
  destination.right.set(source.right, destinationFrame);
}
