import { MediaError } from '@/lib/errors';

const MAX_GOLOMB_PREFIX_BITS = 32;

/** Reads bit fields, most significant bit first. A read past the end throws `corrupt_container`. */
export class BitReader {
  private readonly bytes: Uint8Array;
  private bitOffset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  skip(bitCount: number): this {
    this.bitOffset += bitCount;
    if (this.bitOffset > this.bytes.length * 8) {
      throw new MediaError(
        'corrupt_container',
        `bitOffset=${this.bitOffset} exceeds a header of lengthBytes=${this.bytes.length}`,
      );
    }
    return this;
  }

  readBits(bitCount: number): number {
    this.skip(bitCount);
    let value = 0;
    for (let index = this.bitOffset - bitCount; index < this.bitOffset; index += 1) {
      value = value * 2 + ((this.bytes[index >> 3] >> (7 - (index & 7))) & 1);
    }
    return value;
  }

  readFlag(): boolean {
    return this.readBits(1) === 1;
  }

  /** An unsigned exponential-Golomb code. */
  readGolomb(): number {
    let zeroCount = 0;
    while (zeroCount < MAX_GOLOMB_PREFIX_BITS && !this.readFlag()) zeroCount += 1;
    return 2 ** zeroCount - 1 + this.readBits(zeroCount);
  }

  readSignedGolomb(): number {
    const code = this.readGolomb();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  skipGolombs(count: number): this {
    for (let index = 0; index < count; index += 1) this.readGolomb();
    return this;
  }
}
