import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

const LINES_PER_TASK = 2_000;
/** Also accepts the doubled carriage return that a second conversion to Windows line endings leaves. */
const LINE_BREAK_PATTERN = /\r{0,2}\n|[\r\u2028\u2029]/g;

/** Visits each trimmed line. A long text takes several tasks, so that touches and playback go on meanwhile. */
export async function forEachLine(text: string, visitLine: (line: string) => void): Promise<void> {
  let lineCount = 0;
  let startIndex = 0;
  for (const lineBreak of text.matchAll(LINE_BREAK_PATTERN)) {
    visitLine(text.slice(startIndex, lineBreak.index).trim());
    startIndex = lineBreak.index + lineBreak[0].length;
    lineCount += 1;
    if (lineCount % LINES_PER_TASK === 0) await yieldToEventLoop();
  }
  visitLine(text.slice(startIndex).trim());
}
