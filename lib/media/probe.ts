import { MediaError } from '@/lib/errors';

import { probeAsf } from './asf/probeAsf';
import { createBufferedSource } from './byteSource';
import { type ContainerInfo, createMediaInfo } from './containerInfo';
import { probeMatroska } from './matroska/probeMatroska';
import { probeMp4 } from './mp4/probeMp4';
import { probeProgramStream } from './mpeg/probeProgramStream';
import { probeTransportStream } from './mpeg/probeTransportStream';
import { probeAvi } from './probeAvi';
import { probeFlv } from './probeFlv';
import { type ContainerFamily, detectContainerFamily } from './signature';
import type { ByteSource, MediaInfo } from './types';

const BUFFER_BYTES = 16_384;

const PROBES: Record<ContainerFamily, (source: ByteSource) => Promise<ContainerInfo>> = {
  mp4: probeMp4,
  matroska: probeMatroska,
  avi: probeAvi,
  flv: probeFlv,
  asf: probeAsf,
  programStream: probeProgramStream,
  transportStream: probeTransportStream,
};

/** Reads a file's headers and a few packets, whatever its size. Rejects with `MediaError` or `FileError`. */
export async function probeMedia(source: ByteSource): Promise<MediaInfo> {
  const { sizeBytes } = source;
  if (sizeBytes === 0) throw new MediaError('empty_file', 'File has sizeBytes=0');

  const bufferedSource = createBufferedSource(source, BUFFER_BYTES);
  const family = await detectContainerFamily(bufferedSource);
  if (!family) {
    throw new MediaError(
      'unknown_container',
      `File of sizeBytes=${sizeBytes} has no known container signature`,
    );
  }
  const info = await PROBES[family](bufferedSource);
  if (!info.video && info.audioTracks.length === 0 && info.subtitleTracks.length === 0) {
    throw new MediaError('corrupt_container', `File of container=${info.container} has no readable track`);
  }
  return createMediaInfo(info, sizeBytes);
}
