import type { EditorStore } from '@/stores/editor/editor';
import { createTestEditor } from '@/test/support/editor';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const CUTS = [
  { startMs: 10_000, endMs: 20_000 },
  { startMs: 30_000, endMs: 40_000 },
];

function dragTimeline({ timeline }: EditorStore, fromX: number, toX: number) {
  timeline.beginDrag(fromX, false);
  timeline.updateDrag((fromX + toX) / 2);
  timeline.updateDrag(toX);
  timeline.endDrag();
}

describe('trim', () => {
  test('moves a handle by the distance of the drag, wherever it was grabbed', async () => {
    const { editor, getRecipe } = await createTestEditor();

    dragTimeline(editor, -10, 90);

    expect(getRecipe().trimStartMs).toBe(10_000);
  });

  test('shows the last kept frame while the end handle is dragged', async () => {
    const { editor, player } = await createTestEditor();

    editor.timeline.beginDrag(600, false);
    editor.timeline.updateDrag(300);

    expect(Math.floor(player.getPositionMs())).toBe(29_966);
  });

  test('stops a handle one frame from the other', async () => {
    const { editor, getRecipe } = await createTestEditor({ recipe: { trimStartMs: 30_000 } });

    dragTimeline(editor, 600, 0);

    expect(getRecipe().trimEndMs).toBe(30_033);
  });

  test('reaches an end that is not on a frame boundary', async () => {
    const { editor, getRecipe } = await createTestEditor({
      recipe: { trimEndMs: 30_000 },
      mediaInfo: { durationMs: 60_010 },
    });

    dragTimeline(editor, 300, 700);

    expect(getRecipe().trimEndMs).toBe(60_010);
  });

  test('snaps a handle to the playhead', async () => {
    const { editor, getRecipe } = await createTestEditor();
    editor.preview.showFrame(12_300);

    dragTimeline(editor, 0, 120);

    expect(getRecipe().trimStartMs).toBe(12_300);
  });

  test('moves the playhead and not the trim in a drag away from the handles', async () => {
    const { editor } = await createTestEditor();

    dragTimeline(editor, 200, 250);

    expect([editor.preview.positionMs$.peek(), editor.canUndo$.peek()]).toEqual([25_000, false]);
  });

  test('nudges by exact frames at 23.976 fps', async () => {
    const { editor, getRecipe } = await createTestEditor({ mediaInfo: { frameRate: 24_000 / 1001 } });

    for (let count = 0; count < 24; count += 1) editor.ranges.nudgeEdge('startMs', 1);

    expect(getRecipe().trimStartMs).toBe(1_001);
  });

  test('nudges the end back to a duration that is not on a frame boundary', async () => {
    const { editor, getRecipe } = await createTestEditor({ mediaInfo: { durationMs: 60_010 } });

    editor.ranges.nudgeEdge('endMs', -1);
    editor.ranges.nudgeEdge('endMs', 1);

    expect(getRecipe().trimEndMs).toBe(60_010);
  });
});

describe('cuts', () => {
  test('adds a cut at the playhead, in order', async () => {
    const { editor, getRecipe } = await createTestEditor({ recipe: { cutRanges: CUTS } });
    editor.preview.showFrame(22_000);

    editor.ranges.addCut(3_000);

    expect(getRecipe().cutRanges).toEqual([CUTS[0], { startMs: 22_000, endMs: 25_000 }, CUTS[1]]);
  });

  test('moves a new cut back when it would pass the end of the trim', async () => {
    const { editor } = await createTestEditor();
    editor.preview.skipTo('end');

    editor.ranges.addCut(3_000);

    expect(editor.ranges.getSelectedRange()).toEqual({ startMs: 57_000, endMs: 60_000 });
  });

  test('adds no cut to a single frame', async () => {
    const { editor } = await createTestEditor({ recipe: { trimEndMs: 33 } });

    expect(editor.ranges.addCut(3_000)).toBe(false);
  });

  test('stops the handle of a tapped cut at the next cut', async () => {
    const { editor, getRecipe } = await createTestEditor({ recipe: { cutRanges: CUTS } });
    editor.timeline.tapAt(150, true);

    dragTimeline(editor, 200, 500);

    expect(getRecipe().cutRanges[0]).toEqual({ startMs: 10_000, endMs: 30_000 });
  });

  test('returns the handles to the trim after a tap outside the cuts', async () => {
    const { editor } = await createTestEditor({ recipe: { cutRanges: CUTS } });
    editor.timeline.tapAt(150, true);

    editor.timeline.tapAt(250, true);

    expect(editor.ranges.getSelectedId()).toBe('trim');
  });

  test('removes a cut', async () => {
    const { editor, getRecipe } = await createTestEditor({ recipe: { cutRanges: CUTS } });

    editor.ranges.removeCut(0);

    expect(getRecipe().cutRanges).toEqual([CUTS[1]]);
  });

  test('selects no other cut when adding the selected one is undone', async () => {
    const { editor } = await createTestEditor({ recipe: { cutRanges: CUTS } });
    editor.ranges.addCut(3_000);

    editor.undo();

    expect(editor.ranges.getSelectedId()).toBe('trim');
  });
});

describe('zoomed to the first 6 s', () => {
  async function createZoomedEditor() {
    const context = await createTestEditor();
    context.editor.timeline.zoomBy(10);
    return { ...context, getStartMs: () => Math.round(context.editor.timeline.viewport$.peek().startMs) };
  }

  test('scrolls in a drag away from the handles and the playhead', async () => {
    const { editor, getStartMs } = await createZoomedEditor();

    dragTimeline(editor, 400, 100);

    expect(getStartMs()).toBe(3_000);
  });

  test('carries on after a fling and then stops', async () => {
    const { editor, getStartMs } = await createZoomedEditor();
    editor.timeline.beginDrag(400, false);

    editor.timeline.endDrag(-1_000);
    jest.runAllTimers();

    expect(getStartMs()).toBe(3_009);
  });

  test('moves the playhead in a drag on the ruler', async () => {
    const { editor } = await createZoomedEditor();

    editor.timeline.beginDrag(400, true);
    editor.timeline.updateDrag(100);

    expect(editor.preview.positionMs$.peek()).toBe(1_000);
  });

  test('scrolls while a handle is held past the end of the track', async () => {
    const { editor, getRecipe } = await createZoomedEditor();
    editor.timeline.beginDrag(0, false);
    editor.timeline.updateDrag(620);

    jest.advanceTimersByTime(330);

    expect(getRecipe().trimStartMs).toBe(7_000);
  });

  test('centres on a playhead that leaves the view', async () => {
    const { editor, getStartMs } = await createZoomedEditor();

    editor.preview.showFrame(30_000);

    expect(getStartMs()).toBe(27_000);
  });
});
