import type { Inspection } from '@/dev/server/inspect';
import { PlaybackError } from '@/lib/errors';
import type { DecoderCapabilities } from '@/lib/media/types';

import { callServer } from './serverClient';

/** A file as the simulated phone's decoders see it. */
export interface DecodableFile extends Inspection {
  isVideoDecodable: boolean;
  decodableAudioIndices: number[];
}

/** Rejects when the phone cannot open the container, although ffmpeg could. */
export async function openFile(uri: string, capabilities: DecoderCapabilities): Promise<DecodableFile> {
  const inspection = await callServer('inspectFile', uri);
  const { container, video, audioTracks } = inspection;
  if (!container || !capabilities.containers.includes(container)) {
    throw new PlaybackError('unsupported_container', `No extractor reads container=${container} of ${uri}`);
  }
  return {
    ...inspection,
    isVideoDecodable: video !== null && capabilities.videoCodecs.includes(video.codec),
    decodableAudioIndices: audioTracks.flatMap(({ codec }, index) =>
      capabilities.audioCodecs.includes(codec) ? [index] : [],
    ),
  };
}
