import type { FrameSpan } from '@/lib/media/remux/frameTimes';
import { remuxToMp4, type RemuxOptions } from '@/lib/media/remux/remuxToMp4';
import type { ByteSource } from '@/lib/media/types';

import type { FileSystemService } from './fileSystem';

/** The caller deletes a partial output. */
export async function remuxFile(
  fileSystem: FileSystemService,
  source: ByteSource,
  outputUri: string,
  options: RemuxOptions,
): Promise<FrameSpan> {
  const writer = await fileSystem.createWriter(outputUri);
  try {
    return await remuxToMp4(source, (bytes, offsetBytes) => writer.write(bytes, offsetBytes), options);
  } finally {
    await writer.close();
  }
}
