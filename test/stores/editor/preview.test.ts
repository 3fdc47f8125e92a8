import { createTestEditor } from '@/test/support/editor';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const CUT = { startMs: 2_000, endMs: 30_000 };
const HD_SIZE = { width: 1280, height: 720 };

type Context = Awaited<ReturnType<typeof createTestEditor>>;

/** Returns the positions that the player was at, sampled at each 125 ms step of a reversed 720p preview. */
function stepReversedPreview({ services, player }: Context, stepCount: number) {
  return Array.from({ length: stepCount }, () => {
    services.clock.advance(125);
    jest.advanceTimersByTime(125);
    return Math.floor(player.getPositionMs());
  });
}

test('opens on the first kept frame', async () => {
  const { player } = await createTestEditor({ recipe: { trimStartMs: 5_000 } });

  expect(Math.floor(player.getPositionMs())).toBe(5_000);
});

test('jumps over a cut before its first frame', async () => {
  const { editor, player } = await createTestEditor({ recipe: { cutRanges: [CUT] } });
  editor.preview.togglePlayback();

  player.advance(1_980);

  expect([editor.preview.positionMs$.peek(), player.isPlaying()]).toEqual([30_000, true]);
});

test('starts after the cut that the playhead is in', async () => {
  const { editor, player } = await createTestEditor({ recipe: { cutRanges: [CUT] } });
  editor.preview.showFrame(10_000);

  editor.preview.togglePlayback();

  expect(Math.floor(player.getPositionMs())).toBe(30_000);
});

test('pauses on the last kept frame', async () => {
  const { editor, player } = await createTestEditor({ recipe: { trimEndMs: 3_000 } });
  editor.preview.togglePlayback();

  player.advance(5_000);

  expect([Math.floor(player.getPositionMs()), player.isPlaying()]).toEqual([2_966, false]);
});

test('moves the playhead to the last frame when the player ends first', async () => {
  const { editor, player } = await createTestEditor();
  editor.preview.togglePlayback();

  player.emit('ended', undefined);

  expect([editor.preview.positionMs$.peek(), editor.preview.isPlaying$.peek()]).toEqual([59_966, false]);
});

test('plays again from the start after the end', async () => {
  const { editor, player } = await createTestEditor({ recipe: { trimStartMs: 1_000 } });
  editor.preview.skipTo('end');

  editor.preview.togglePlayback();

  expect([Math.floor(player.getPositionMs()), player.isPlaying()]).toEqual([1_000, true]);
});

test('plays again from the start when less than one update is left', async () => {
  const { editor, player } = await createTestEditor({ recipe: { trimEndMs: 3_000, speed: 4 } });
  editor.preview.showFrame(2_950);

  editor.preview.togglePlayback();

  expect([Math.floor(player.getPositionMs()), player.isPlaying()]).toEqual([0, true]);
});

test('does not play when nothing is kept', async () => {
  const { editor, player } = await createTestEditor({
    recipe: { cutRanges: [{ startMs: 0, endMs: 60_000 }] },
  });

  editor.preview.togglePlayback();

  expect(player.isPlaying()).toBe(false);
});

test("follows the recipe's speed", async () => {
  const { editor, player } = await createTestEditor();

  editor.applyChange({ speed: 2.5 });

  expect(player.getSpeed()).toBe(2.5);
});

test('shows that it is paused when a call pauses the player', async () => {
  const { editor, player } = await createTestEditor();
  editor.preview.togglePlayback();

  player.pause();

  expect(editor.preview.isPlaying$.peek()).toBe(false);
});

test('pauses when the app goes to the background', async () => {
  const { editor, player, services } = await createTestEditor();
  editor.preview.togglePlayback();

  services.lifecycle.setForeground(false);

  expect(player.isPlaying()).toBe(false);
});

test('follows a fast seek with an exact one when a drag rests', async () => {
  const { editor, player } = await createTestEditor();
  const seekTo = jest.spyOn(player, 'seekTo');

  editor.preview.scrubTo(4_000);
  jest.advanceTimersByTime(120);

  expect(seekTo.mock.calls).toEqual([
    [4_000.99, { isScrubbing: true }],
    [4_000.99, { isScrubbing: false }],
  ]);
});

describe('reversed', () => {
  test('moves to the last frame when reverse is turned on', async () => {
    const { editor } = await createTestEditor();

    editor.applyChange({ reverse: true });

    expect(editor.preview.positionMs$.peek()).toBe(59_966);
  });

  test('steps backwards at the speed and over cuts', async () => {
    const context = await createTestEditor({
      recipe: { reverse: true, speed: 2, cutRanges: [CUT] },
      mediaInfo: HD_SIZE,
    });
    context.editor.preview.showFrame(30_600);

    context.editor.preview.togglePlayback();

    expect(stepReversedPreview(context, 4)).toEqual([30_350, 30_100, 1_850, 1_600]);
  });

  test('gives each step of a 4K video 400 ms to decode', async () => {
    const context = await createTestEditor({
      recipe: { reverse: true },
      mediaInfo: { width: 3840, height: 2160 },
    });
    context.editor.preview.showFrame(10_000);

    context.editor.preview.togglePlayback();

    expect(stepReversedPreview(context, 4)).toEqual([10_000, 10_000, 10_000, 9_500]);
  });

  test('keeps the player paused', async () => {
    const { editor, player } = await createTestEditor();
    editor.preview.showFrame(10_000);
    editor.preview.togglePlayback();

    editor.applyChange({ reverse: true });

    expect([editor.preview.isPlaying$.peek(), player.isPlaying()]).toEqual([true, false]);
  });

  test('stops at the start of the trim', async () => {
    const context = await createTestEditor({
      recipe: { reverse: true, trimStartMs: 1_000 },
      mediaInfo: HD_SIZE,
    });
    context.editor.preview.showFrame(1_200);

    context.editor.preview.togglePlayback();

    expect(stepReversedPreview(context, 3)).toEqual([1_075, 1_000, 1_000]);
  });

  test('leaves no timer after the editor closes', async () => {
    const { editor } = await createTestEditor({ recipe: { reverse: true } });
    editor.preview.togglePlayback();

    editor.dispose();

    expect(jest.getTimerCount()).toBe(0);
  });
});
