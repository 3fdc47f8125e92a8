import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const VIDEO_INPUT = '-f lavfi -i testsrc2=size=176x144:rate=25:duration=1';
export const AUDIO_INPUT = '-f lavfi -i sine=sample_rate=48000:duration=1';
export const H264 = '-c:v libx264 -preset ultrafast -bf 2 -pix_fmt yuv420p';
export const SUBTITLE_INPUT = '-i cues.srt';

const directory = mkdtempSync(path.join(tmpdir(), 'offcut-tracks-'));
writeFileSync(
  path.join(directory, 'cues.srt'),
  '1\n00:00:00,200 --> 00:00:00,500\nCafé <i>au</i> lait\n\n2\n00:00:00,600 --> 00:00:00,900\n<b>Two</b>\nrows\n',
);
afterAll(() => rmSync(directory, { recursive: true }));

/** Runs ffmpeg with arguments that spaces separate, and returns the file that it wrote. */
export function generateFile(fileName: string, ...argumentGroups: string[]) {
  const ffmpegArguments = ['-v', 'error', '-y', ...argumentGroups.join(' ').split(' '), fileName];
  execFileSync('ffmpeg', ffmpegArguments, { cwd: directory });
  return readFileSync(path.join(directory, fileName));
}
