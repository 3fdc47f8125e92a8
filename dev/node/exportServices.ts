import { CAPABILITIES_BY_PLATFORM } from '@/dev/capabilities';
import type { DecoderCapabilities } from '@/lib/media/types';
import { createPlayableSources } from '@/services/createPlayableSources';
import type { FileSystemService } from '@/services/fileSystem';
import type { ExportDependencies } from '@/services/runExportJob';

import { createFfmpegAudioDecoder } from './ffmpegAudioDecoder';
import { createFfmpegTranscoder } from './ffmpegTranscoder';

/** What `createExporter` needs in Node. By default it refuses the files that an Android phone refuses. */
export function createExportServices(
  fileSystem: FileSystemService,
  capabilities: DecoderCapabilities = CAPABILITIES_BY_PLATFORM.android,
): ExportDependencies {
  return {
    fileSystem,
    transcoder: createFfmpegTranscoder(),
    audioDecoder: createFfmpegAudioDecoder(),
    playableSources: createPlayableSources({ fileSystem, capabilities }),
  };
}
