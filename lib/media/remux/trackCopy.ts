import type { EncodedPacket, EncodedPacketSink } from 'mediabunny';

/** The state of one track while its packets are copied. */
export interface TrackCopy {
  sink: EncodedPacketSink;
  /** Null after the last packet of the range. */
  nextPacket: EncodedPacket | null;
  /** The source timestamp of the packet that was copied last. */
  copiedTimestamp: number;
  isPastEnd(packet: EncodedPacket): boolean;
  write(packet: EncodedPacket): Promise<void> | undefined;
  close(): void;
}

/** The copied part of the source, in container timestamps. */
export interface CopyInterval {
  /** Becomes 0 in the output. */
  originTimestamp: number;
  /** −Infinity from the start of the source, which keeps the audio encoder's priming packets. */
  startTimestamp: number;
  /** Infinity to the end of the source. */
  endTimestamp: number;
}
