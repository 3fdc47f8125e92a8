import { ByteReader, parseOptional } from '../byteReader';
import type { PictureFormat } from '../containerInfo';
import type { BitReader } from './bitReader';
import { createNalReader, readCropping, readUsabilityInfo } from './nalUnit';

const PROFILES_WITH_CHROMA_FORMAT = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const MACROBLOCK_SIZE = 16;

function skipScalingLists(reader: BitReader, listCount: number): void {
  for (let listIndex = 0; listIndex < listCount; listIndex += 1) {
    if (!reader.readFlag()) continue;
    let scale = 8;
    for (let index = 0; index < (listIndex < 6 ? 16 : 64) && scale !== 0; index += 1) {
      scale = (scale + reader.readSignedGolomb()) & 0xff;
    }
  }
}

/** Parses a sequence parameter set (ITU-T H.264, 7.3.2.1.1). */
export function parseH264Sps(nalUnit: Uint8Array): PictureFormat {
  const reader = createNalReader(nalUnit).skip(8);
  const profile = reader.readBits(8);
  reader.skip(16).skipGolombs(1); // Constraints, level and identifier

  let chromaFormat = 1;
  if (PROFILES_WITH_CHROMA_FORMAT.includes(profile)) {
    chromaFormat = reader.readGolomb();
    if (chromaFormat === 3) reader.skip(1);
    reader.skipGolombs(2).skip(1); // Bit depths and transform bypass
    if (reader.readFlag()) skipScalingLists(reader, chromaFormat === 3 ? 12 : 8);
  }

  const pictureOrderType = reader.skipGolombs(1).readGolomb();
  if (pictureOrderType === 0) reader.skipGolombs(1);
  if (pictureOrderType === 1) reader.skipGolombs(reader.skip(1).skipGolombs(2).readGolomb());
  reader.skipGolombs(1).skip(1); // Reference frame count and gaps

  const width = (reader.readGolomb() + 1) * MACROBLOCK_SIZE;
  const fieldHeight = (reader.readGolomb() + 1) * MACROBLOCK_SIZE;
  const fieldCount = reader.readFlag() ? 1 : 2;
  reader.skip(fieldCount); // direct_8x8_inference_flag, after mb_adaptive_frame_field_flag if interlaced
  const cropping = readCropping(reader, chromaFormat);
  return {
    width: width - cropping.x,
    height: (fieldHeight - cropping.y) * fieldCount,
    ...parseOptional(() => readUsabilityInfo(reader)),
  };
}

/** Parses an `AVCDecoderConfigurationRecord`. */
export function parseH264Config(config: Uint8Array): PictureFormat {
  const reader = new ByteReader(config).skip(6);
  return parseH264Sps(reader.readBytes(reader.readUint(2)));
}
