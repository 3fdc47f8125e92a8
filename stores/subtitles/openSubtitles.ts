import { FileError, MediaError, SubtitleError } from '@/lib/errors';
import type { SubtitleTrackInfo } from '@/lib/media/types';
import {
  getChoiceKey,
  getFileLanguage,
  type SubtitleChoice,
  type SubtitleFile,
  SUBTITLES_OFF,
} from '@/lib/subtitles/choice';
import { getRequiredTrack } from '@/lib/subtitles/embeddedTrack';
import type { Encoding } from '@/lib/subtitles/encodings';
import { openEmbeddedCues } from '@/lib/subtitles/readCues';
import { type ParsedSubtitleFile, parseSubtitleFile, readSubtitleBytes } from '@/lib/subtitles/subtitleFile';
import type { CueReader } from '@/lib/subtitles/types';
import { type FileSystemService, openByteSource } from '@/services/fileSystem';
import type { VideoPlayer } from '@/services/videoPlayer';
import type { LoadedVideo } from '@/stores/player/types';

export interface ActiveSubtitles {
  choice: SubtitleChoice;
  language?: string;
  /** Null for Off, and for a `track` that the player draws itself. */
  reader: CueReader | null;
  track?: SubtitleTrackInfo;
  /** For a file. */
  encodings?: ParsedSubtitleFile['encodings'];
}

export const NO_SUBTITLES: ActiveSubtitles = { choice: SUBTITLES_OFF, reader: null };

interface OpenContext {
  fileSystem: FileSystemService;
  player: VideoPlayer;
  loadedVideo: LoadedVideo;
  files: readonly SubtitleFile[];
  /** False once a later choice or another video has superseded this one. */
  isCurrent(): boolean;
}

async function openTrack(context: OpenContext, index: number): Promise<ActiveSubtitles> {
  const { video, mediaInfo, source } = context.loadedVideo;
  const track = getRequiredTrack(mediaInfo?.subtitleTracks ?? [], index);
  const subtitles = { choice: { kind: 'embedded', index }, language: track.language, track } as const;
  try {
    return {
      ...subtitles,
      reader: await openEmbeddedCues(await openByteSource(context.fileSystem, video.uri), index),
    };
  } catch (error) {
    if (!(error instanceof SubtitleError || error instanceof MediaError)) throw error;
    // A cached copy of the video has no subtitle tracks.
    const canUsePlayer = source.uri === video.uri && context.isCurrent();
    if (canUsePlayer && (await context.player.selectSubtitleTrack(track)))
      return { ...subtitles, reader: null };
    throw error;
  }
}

export function createFileSubtitles(
  { kind, name }: Omit<SubtitleFile, 'uri'>,
  parsedFile: ParsedSubtitleFile,
): ActiveSubtitles {
  return { choice: { kind, name }, language: getFileLanguage(name), ...parsedFile };
}

async function openFile(
  context: OpenContext,
  choice: SubtitleChoice,
  chosen?: Encoding,
): Promise<ActiveSubtitles> {
  const file = context.files.find((entry) => getChoiceKey(entry) === getChoiceKey(choice));
  if (!file) throw new FileError('file_not_found', `No subtitle file for choice=${getChoiceKey(choice)}`);
  const bytes = await readSubtitleBytes(await openByteSource(context.fileSystem, file.uri));
  return createFileSubtitles(file, await parseSubtitleFile(bytes, chosen));
}

/** Prepares a choice for the overlay, or hands it to the player if only the player can draw it. */
export async function openSubtitles(
  context: OpenContext,
  choice: SubtitleChoice,
  encoding?: Encoding,
): Promise<ActiveSubtitles> {
  if (choice.kind === 'off') return NO_SUBTITLES;
  return choice.kind === 'embedded' ? openTrack(context, choice.index) : openFile(context, choice, encoding);
}
