import { createDefaultRecipe } from '@/lib/editor/recipe';
import { FileError, PlaybackError } from '@/lib/errors';
import type { PrepareOptions } from '@/services/playableSources';
import { type EditorRequest, openEditorSession, type SessionState } from '@/stores/editor/session';
import { createMediaInfo, createVideo } from '@/test/fakes/data';
import { createTestStores, flushPromises } from '@/test/support/stores';

type Context = Awaited<ReturnType<typeof createTestStores>>;

async function openSession({ services, stores }: Context, request: Partial<EditorRequest> = {}) {
  const states: SessionState[] = [];
  const close = openEditorSession(services, stores, { video: createVideo(), ...request }, (state) =>
    states.push(state),
  );
  await flushPromises();

  function getEditor() {
    const [state] = states;
    if (state?.status !== 'ready')
      throw new Error(`Expected status=ready, received ${JSON.stringify(state)}`);
    return state.editor;
  }

  return { states, close, getEditor, player: services.videoPlayer.getPlayer('editor') };
}

test('closes the root player', async () => {
  const context = await createTestStores();
  await context.stores.playback.open(createVideo());

  await openSession(context);

  expect(context.stores.playback.presentation$.peek()).toBe('closed');
});

test('merges initialRecipe over the default recipe', async () => {
  const { getEditor } = await openSession(await createTestStores(), {
    initialRecipe: { trimStartMs: 9_000 },
  });

  expect(getEditor().recipe$.peek()).toMatchObject({ trimStartMs: 9_000, trimEndMs: 600_000 });
});

describe('a project whose source has become shorter', () => {
  async function reopenProject() {
    const context = await createTestStores();
    const { projects, notifications } = context.stores;
    const projectId = projects.createProject(
      createVideo(),
      createDefaultRecipe(createMediaInfo({ durationMs: 900_000 })),
    );
    const session = await openSession(context, { projectId });
    return { ...session, notifications, getStoredRecipe: () => projects.getProject(projectId)?.recipe };
  }

  test('can be exported', async () => {
    const { getEditor } = await reopenProject();

    expect(getEditor().getProblemText()).toBeNull();
  });

  test('shows a notification', async () => {
    const { notifications } = await reopenProject();

    expect(notifications.current$.peek()?.text).toBe(
      'The video has changed, so the edit was adjusted to fit it.',
    );
  });

  test('keeps its stored recipe when it is closed with no change', async () => {
    const { close, getStoredRecipe } = await reopenProject();

    close();

    expect(getStoredRecipe()?.trimEndMs).toBe(900_000);
  });
});

test("reopens a project's recipe", async () => {
  const context = await createTestStores();
  const firstSession = await openSession(context);
  firstSession.getEditor().applyChange({ filter: 'sepia' });
  const projectId = firstSession.getEditor().saveProject();
  firstSession.close();

  const { getEditor } = await openSession(context, { projectId });

  expect(getEditor().recipe$.peek().filter).toBe('sepia');
});

test('releases its player on closing', async () => {
  const { close, player } = await openSession(await createTestStores());

  close();
  await flushPromises();

  expect(player.state.isReleased).toBe(true);
});

test.each([
  ['no_video_track', { videoCodec: null, width: 0, height: 0 }],
  ['unsupported_container', { container: 'wmv' }],
  ['corrupt_container', { width: 0 }],
  ['unknown_duration', { durationMs: 0 }],
] as const)('fails with errorCode=%s', async (errorCode, overrides) => {
  const context = await createTestStores();
  jest.spyOn(context.stores.mediaInfos, 'loadInfo').mockResolvedValue(createMediaInfo(overrides));

  const { states } = await openSession(context);

  expect(states).toEqual([{ status: 'failed', errorCode }]);
});

test('fails with errorCode=file_not_found for a deleted file', async () => {
  const context = await createTestStores();
  jest
    .spyOn(context.stores.mediaInfos, 'loadInfo')
    .mockRejectedValue(new FileError('file_not_found', 'No file'));

  const { states } = await openSession(context);

  expect(states).toEqual([{ status: 'failed', errorCode: 'file_not_found' }]);
});

test('names the project that holds the edits when the player fails', async () => {
  const context = await createTestStores();
  const { states, getEditor, player } = await openSession(context);
  getEditor().previewChange({ speed: 2 });

  player.emit('error', { error: new PlaybackError('playback_failure', 'Decoder died') });

  const [projectId] = context.stores.projects.projects$.peek().keys();
  expect(states.at(-1)).toStrictEqual({
    status: 'failed',
    errorCode: 'playback_failure',
    projectId: expect.stringMatching(projectId),
  });
});

describe('while a copy is prepared', () => {
  async function openPreparingSession() {
    const context = await createTestStores();
    const prepare = jest
      .spyOn(context.services.playableSources, 'prepare')
      .mockReturnValue(new Promise(() => {}));
    const session = await openSession(context);
    return { ...session, options: prepare.mock.calls[0][2] as Required<PrepareOptions> };
  }

  test('reports the progress', async () => {
    const { states, options } = await openPreparingSession();

    options.onProgress(0.4);

    expect(states).toEqual([{ status: 'preparing', progress: 0.4 }]);
  });

  test('aborts the copy on closing', async () => {
    const { close, options } = await openPreparingSession();

    close();

    expect(options.signal.aborted).toBe(true);
  });
});
