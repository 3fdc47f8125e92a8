import type { Recipe } from '@/lib/editor/recipe';
import { type Tool, TOOLS } from '@/lib/editor/tools';
import { createTestEditor } from '@/test/support/editor';
import { flushPromises, launchStores } from '@/test/support/stores';

describe('undo and redo', () => {
  test('treats the changes of one drag as one step', async () => {
    const { editor, getRecipe } = await createTestEditor();
    for (const brightness of [0.1, 0.2, 0.3]) editor.previewChange({ brightness });
    editor.commitChange();

    editor.undo();

    expect([getRecipe().brightness, editor.canUndo$.peek()]).toEqual([0, false]);
  });

  test('adds no step for a drag that ends where it began', async () => {
    const { editor } = await createTestEditor();
    editor.previewChange({ filter: 'mono' });

    editor.applyChange({ filter: undefined });

    expect(editor.canUndo$.peek()).toBe(false);
  });

  test('covers the last 50 changes', async () => {
    const { editor, getRecipe } = await createTestEditor();
    for (let trimStartMs = 1; trimStartMs <= 60; trimStartMs += 1) editor.applyChange({ trimStartMs });

    while (editor.canUndo$.peek()) editor.undo();

    expect(getRecipe().trimStartMs).toBe(10);
  });

  test('redoes an undone change', async () => {
    const { editor, getRecipe } = await createTestEditor();
    editor.applyChange({ speed: 2 });
    editor.undo();

    editor.redo();

    expect(getRecipe().speed).toBe(2);
  });

  test('drops the redo steps after a new change', async () => {
    const { editor } = await createTestEditor();
    editor.applyChange({ speed: 2 });
    editor.undo();

    editor.applyChange({ speed: 3 });

    expect(editor.canRedo$.peek()).toBe(false);
  });
});

describe('autosave', () => {
  async function createSavingEditor(recipe?: Partial<Recipe>) {
    const context = await createTestEditor({ recipe });
    const getSavedSpeeds = () =>
      [...context.stores.projects.projects$.peek().values()].map((project) => project.recipe.speed);
    return { ...context, getSavedSpeeds };
  }

  test('makes no project when the editor is left with no change', async () => {
    const { editor, getSavedSpeeds } = await createSavingEditor({ trimStartMs: 5_000 });

    editor.dispose();

    expect(getSavedSpeeds()).toEqual([]);
  });

  test('makes no project when every change was undone', async () => {
    const { editor, getSavedSpeeds } = await createSavingEditor();
    editor.applyChange({ speed: 2 });
    editor.undo();

    editor.dispose();

    expect(getSavedSpeeds()).toEqual([]);
  });

  test('saves every change into one project', async () => {
    const { editor, getSavedSpeeds } = await createSavingEditor();

    editor.applyChange({ speed: 2 });
    editor.applyChange({ speed: 3 });

    expect(getSavedSpeeds()).toEqual([3]);
  });

  test('has stored the last change when the process is killed before any timer runs', async () => {
    const { editor, services } = await createSavingEditor();
    editor.applyChange({ speed: 2 });
    await flushPromises();

    const { stores } = await launchStores(services);

    expect(stores.projects.getProject(editor.saveProject())?.recipe.speed).toBe(2);
  });

  test('saves an unfinished drag when the editor is left', async () => {
    const { editor, getSavedSpeeds } = await createSavingEditor();
    editor.previewChange({ speed: 2 });

    editor.dispose();

    expect(getSavedSpeeds()).toEqual([2]);
  });

  test('saves an unfinished drag when the app goes to the background', async () => {
    const { editor, services, getSavedSpeeds } = await createSavingEditor();
    editor.previewChange({ speed: 2 });

    services.lifecycle.setForeground(false);

    expect(getSavedSpeeds()).toEqual([2]);
  });

  test('keeps an unchanged project that was saved for an export', async () => {
    const { editor, getSavedSpeeds } = await createSavingEditor();
    editor.saveProject();

    editor.dispose();

    expect(getSavedSpeeds()).toEqual([1]);
  });

  test('leaves an exported project exported when nothing changes', async () => {
    const { editor, stores } = await createSavingEditor();
    const projectId = editor.saveProject();
    stores.projects.setExportStatus(projectId, { status: 'exported' });

    editor.saveProject();
    editor.dispose();

    expect(stores.projects.getProject(projectId)?.status).toBe('exported');
  });
});

describe('getProblemText', () => {
  test('says to trim first when more than 10 minutes are reversed', async () => {
    const { editor } = await createTestEditor({
      recipe: { reverse: true },
      mediaInfo: { durationMs: 600_001 },
    });

    expect(editor.getProblemText()).toBe('Reverse works on up to 10 minutes. Trim the video first.');
  });

  test('leaves a target size that is too small to the export sheet', async () => {
    const { editor } = await createTestEditor({ recipe: { targetSizeBytes: 1_000 } });

    expect(editor.getProblemText()).toBeNull();
  });
});

describe('tools', () => {
  const CHANGES: [Tool, Partial<Recipe>][] = [
    ['trim', { cutRanges: [{ startMs: 1_000, endMs: 2_000 }] }],
    ['crop', { crop: { x: 0, y: 0, w: 100, h: 100 } }],
    ['rotate', { flipV: true }],
    ['aspect', { aspect: '16:9' }],
    ['filter', { filter: 'noir' }],
    ['adjust', { saturation: -1 }],
    ['speed', { speed: 0.25 }],
    ['reverse', { reverse: true }],
    ['audio', { fadeOutMs: 500 }],
    ['compress', { targetSizeBytes: 10_000_000 }],
  ];

  test.each(CHANGES)('marks only the %s tool after its change', async (tool, recipe) => {
    const { editor } = await createTestEditor({ recipe });

    expect(TOOLS.filter(editor.hasToolChanges)).toEqual([tool]);
  });

  test.each(CHANGES)('resets the %s tool', async (tool, recipe) => {
    const { editor } = await createTestEditor({ recipe });

    editor.resetTool(tool);

    expect(TOOLS.filter(editor.hasToolChanges)).toEqual([]);
  });

  test("keeps the other tools' changes on a reset", async () => {
    const { editor } = await createTestEditor({ recipe: { filter: 'noir', contrast: 0.5 } });

    editor.resetTool('adjust');

    expect(TOOLS.filter(editor.hasToolChanges)).toEqual(['filter']);
  });

  test('turns the aspect preset back when a quarter turn is reset', async () => {
    const { editor, getRecipe } = await createTestEditor({ recipe: { rotation: 90, aspect: '9:16' } });

    editor.resetTool('rotate');

    expect(getRecipe()).toMatchObject({ rotation: 0, aspect: '16:9' });
  });

  test('stores a crop that was dragged on a rotated picture in source pixels', async () => {
    const { editor, getRecipe } = await createTestEditor({ recipe: { rotation: 90 } });

    editor.crop.beginDrag({ sideX: 0, sideY: -1 });
    editor.crop.updateDrag(0, 500);
    editor.crop.endDrag();

    expect(getRecipe().crop).toEqual({ x: 500, y: 0, w: 1420, h: 1080 });
  });
});
