import type { PictureFormat } from '../containerInfo';
import { BitReader } from './bitReader';

const MAX_PARAMETER_SET_BYTES = 1024;
const EXTENDED_ASPECT_CODE = 255;
// prettier-ignore
const PIXEL_ASPECTS = [
  undefined, 1, 12 / 11, 10 / 11, 16 / 11, 40 / 33, 24 / 11, 20 / 11, 32 / 11, 80 / 33, 18 / 11, 15 / 11, 64 / 33,
  160 / 99, 4 / 3, 3 / 2, 2,
];

/** Reads an H.264 or HEVC parameter set without its emulation prevention bytes. */
export function createNalReader(nalUnit: Uint8Array): BitReader {
  return new BitReader(
    nalUnit
      .subarray(0, MAX_PARAMETER_SET_BYTES)
      .filter((byte, index) => !(byte === 3 && nalUnit[index - 1] === 0 && nalUnit[index - 2] === 0)),
  );
}

/** Reads the optional cropping window, and returns the samples that it removes on each axis. */
export function readCropping(reader: BitReader, chromaFormat: number): { x: number; y: number } {
  if (!reader.readFlag()) return { x: 0, y: 0 };
  return {
    x: (reader.readGolomb() + reader.readGolomb()) * (chromaFormat === 1 || chromaFormat === 2 ? 2 : 1),
    y: (reader.readGolomb() + reader.readGolomb()) * (chromaFormat === 1 ? 2 : 1),
  };
}

/** Reads the optional video usability information, whose start is the same in H.264 and HEVC. */
export function readUsabilityInfo(
  reader: BitReader,
): Pick<PictureFormat, 'pixelAspect' | 'transferCharacteristics'> {
  if (!reader.readFlag()) return {};
  const aspectCode = reader.readFlag() ? reader.readBits(8) : 0;
  const pixelAspect =
    aspectCode === EXTENDED_ASPECT_CODE
      ? reader.readBits(16) / reader.readBits(16)
      : PIXEL_ASPECTS[aspectCode];
  if (reader.readFlag()) reader.skip(1); // overscan_appropriate_flag
  const hasColorDescription = reader.readFlag() && reader.skip(4).readFlag();
  return {
    pixelAspect,
    transferCharacteristics: hasColorDescription ? reader.skip(8).readBits(8) : undefined,
  };
}
