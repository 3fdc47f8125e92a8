import { ByteReader, parseOptional } from '../byteReader';
import type { PictureFormat } from '../containerInfo';
import type { BitReader } from './bitReader';
import { createNalReader, readCropping, readUsabilityInfo } from './nalUnit';

export const HEVC_SPS_TYPE = 33;
const PROFILE_BITS = 88;
const LEVEL_BITS = 8;

function skipProfileTierLevel(reader: BitReader, subLayerCount: number): void {
  reader.skip(PROFILE_BITS + LEVEL_BITS);
  if (subLayerCount === 0) return;
  let subLayerBits = 0;
  for (let index = 0; index < subLayerCount; index += 1) {
    subLayerBits += reader.readBits(1) * PROFILE_BITS + reader.readBits(1) * LEVEL_BITS;
  }
  reader.skip((8 - subLayerCount) * 2 + subLayerBits);
}

function skipScalingLists(reader: BitReader): void {
  for (let sizeId = 0; sizeId < 4; sizeId += 1) {
    const coefficientCount = Math.min(64, 16 << (sizeId * 2)) + (sizeId > 1 ? 1 : 0);
    for (let matrixId = 0; matrixId < 6; matrixId += sizeId === 3 ? 3 : 1) {
      reader.skipGolombs(reader.readFlag() ? coefficientCount : 1);
    }
  }
}

function skipShortTermReferenceSets(reader: BitReader): void {
  const setCount = reader.readGolomb();
  let pictureCount = 0;
  for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
    if (setIndex > 0 && reader.readFlag()) {
      reader.skip(1).skipGolombs(1);
      const candidateCount = pictureCount + 1;
      pictureCount = 0;
      for (let index = 0; index < candidateCount; index += 1) {
        if (reader.readFlag() || reader.readFlag()) pictureCount += 1;
      }
    } else {
      pictureCount = reader.readGolomb() + reader.readGolomb();
      for (let index = 0; index < pictureCount; index += 1) reader.skipGolombs(1).skip(1);
    }
  }
}

function skipCodingParameters(reader: BitReader, subLayerCount: number): BitReader {
  const pictureOrderBits = reader.skipGolombs(2).readGolomb() + 4;
  reader.skipGolombs(3 * (reader.readFlag() ? subLayerCount + 1 : 1)); // Picture buffering
  reader.skipGolombs(6); // Block sizes and transform depths
  if (reader.readFlag() && reader.readFlag()) skipScalingLists(reader);
  if (reader.skip(2).readFlag()) reader.skip(8).skipGolombs(2).skip(1); // PCM
  skipShortTermReferenceSets(reader);
  if (reader.readFlag()) reader.skip(reader.readGolomb() * (pictureOrderBits + 1)); // Long-term references
  return reader.skip(2);
}

/** Parses a sequence parameter set (ITU-T H.265, 7.3.2.2). */
export function parseHevcSps(nalUnit: Uint8Array): PictureFormat {
  const reader = createNalReader(nalUnit).skip(20);
  const subLayerCount = reader.readBits(3);
  skipProfileTierLevel(reader.skip(1), subLayerCount);
  const chromaFormat = reader.skipGolombs(1).readGolomb();
  if (chromaFormat === 3) reader.skip(1);
  const width = reader.readGolomb();
  const height = reader.readGolomb();
  const cropping = readCropping(reader, chromaFormat);
  return {
    width: width - cropping.x,
    height: height - cropping.y,
    ...parseOptional(() => readUsabilityInfo(skipCodingParameters(reader, subLayerCount))),
  };
}

/** Parses an `HEVCDecoderConfigurationRecord`, which need not hold a sequence parameter set. */
export function parseHevcConfig(config: Uint8Array): PictureFormat | undefined {
  const reader = new ByteReader(config).skip(22);
  for (let arrayCount = reader.readUint(1); arrayCount > 0; arrayCount -= 1) {
    const nalType = reader.readUint(1) & 0x3f;
    for (let unitCount = reader.readUint(2); unitCount > 0; unitCount -= 1) {
      const nalUnit = reader.readBytes(reader.readUint(2));
      if (nalType === HEVC_SPS_TYPE) return parseHevcSps(nalUnit);
    }
  }
  return undefined;
}
