import { createDefaultRecipe } from '@/lib/editor/recipe';
import { ExportError, FileError } from '@/lib/errors';
import { createMediaInfo, createVideo } from '@/test/fakes/data';
import { FAKE_EXPORT_DURATION_MS } from '@/test/fakes/exporter';
import { createTestStores, launchStores } from '@/test/support/stores';

const VIDEO = createVideo();
const RECIPE = createDefaultRecipe(createMediaInfo());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startExport() {
  const { services, stores } = await createTestStores();
  function enqueueProject() {
    const id = stores.projects.createProject(VIDEO, RECIPE);
    void stores.exports.enqueue(id, VIDEO);
    return id;
  }
  const projectId = enqueueProject();
  return {
    services,
    stores,
    projectId,
    enqueueProject,
    getProject: (id = projectId) => stores.projects.getProject(id),
    countTemporaryFiles: async () => (await services.fileSystem.listFiles('exports')).length,
    countAlbumVideos: () =>
      services.mediaStore.state.videos.filter((video) => video.folderId === 'Offcut').length,
  };
}

const finishExport = () => jest.advanceTimersByTimeAsync(FAKE_EXPORT_DURATION_MS);
const runPartOfExport = () => jest.advanceTimersByTimeAsync(3_000);

test('a finished export is in the library and its project is exported', async () => {
  const { stores, getProject } = await startExport();

  await finishExport();

  expect(getProject()?.status).toBe('exported');
  expect(stores.library.snapshot$.peek().videos.map((video) => video.uri)).toContain(getProject()?.outputUri);
});

test('a finished export leaves no temporary file', async () => {
  const { countTemporaryFiles } = await startExport();

  await finishExport();

  expect(await countTemporaryFiles()).toBe(0);
});

test('an export that ends with no sheet open shows a notification', async () => {
  const { stores } = await startExport();

  await finishExport();

  expect(stores.notifications.current$.peek()?.text).toMatch(/^Saved “Canyon road/);
});

test("the notification's action plays the new file", async () => {
  const { stores, getProject } = await startExport();
  await finishExport();

  stores.notifications.current$.peek()?.action?.onPress();

  expect(stores.playback.loader.video$.peek()?.uri).toBe(getProject()?.outputUri);
});

test('the background task shows the progress', async () => {
  const { services } = await startExport();

  await runPartOfExport();

  expect(services.backgroundTask.update).toHaveBeenLastCalledWith({ title: 'Canyon road', progress: 0.3 });
});

test('a project that was edited during its export ends as a draft with an output', async () => {
  const { stores, projectId, getProject } = await startExport();
  await runPartOfExport();

  stores.projects.saveRecipe(projectId, { ...RECIPE, speed: 2 });
  await finishExport();

  expect(getProject()).toMatchObject({ status: 'draft', outputUri: expect.stringContaining('Canyon road') });
});

test('a project whose edit during its export was undone ends as exported', async () => {
  const { stores, projectId, getProject } = await startExport();
  await runPartOfExport();

  stores.projects.saveRecipe(projectId, { ...RECIPE, speed: 2 });
  stores.projects.saveRecipe(projectId, { ...RECIPE });
  await finishExport();

  expect(getProject()?.status).toBe('exported');
});

describe('a second export', () => {
  test('waits for the first', async () => {
    const { stores, enqueueProject } = await startExport();
    const secondId = enqueueProject();

    await runPartOfExport();

    expect(stores.exports.getJob(secondId)?.state).toBe('queued');
  });

  test('runs after the first has failed', async () => {
    const { services, enqueueProject, getProject } = await startExport();
    const secondId = enqueueProject();
    await runPartOfExport();

    services.exporter.fail(new Error('Codec died'));
    await finishExport();

    expect(getProject(secondId)?.status).toBe('exported');
  });

  test('keeps the background task running between the two', async () => {
    const { services, enqueueProject } = await startExport();
    enqueueProject();

    await finishExport();
    await finishExport();

    expect(services.backgroundTask.stop).toHaveBeenCalledTimes(1);
  });

  test('can be cancelled while queued without stopping the first', async () => {
    const { stores, enqueueProject, getProject } = await startExport();
    const secondId = enqueueProject();
    await runPartOfExport();

    stores.exports.cancel(secondId);
    await finishExport();

    expect([getProject()?.status, getProject(secondId)?.status]).toEqual(['exported', 'draft']);
  });
});

test('a cancel that arrives as the exporter finishes saves nothing', async () => {
  const { services, stores, projectId, getProject, countAlbumVideos, countTemporaryFiles } =
    await startExport();
  services.exporter.cancel = () => {};
  await runPartOfExport();

  stores.exports.cancel(projectId);
  await finishExport();

  expect([getProject()?.status, countAlbumVideos(), await countTemporaryFiles()]).toEqual(['draft', 0, 0]);
});

test.each([
  new ExportError('insufficient_storage', 'freeBytes=0'),
  new ExportError('encoder_failure', 'codec error'),
  new ExportError('unsupported_audio_codec', 'codec=dts'),
  new FileError('file_not_found', 'source deleted'),
])('a failure with code $code is stored on the project and saves nothing', async (error) => {
  const { services, getProject, countAlbumVideos } = await startExport();
  await runPartOfExport();

  services.exporter.fail(error);
  await finishExport();

  expect([getProject()?.status, getProject()?.error, countAlbumVideos()]).toEqual(['failed', error.code, 0]);
});

test('a refused album fails the project and deletes the finished file', async () => {
  const { services, getProject, countTemporaryFiles } = await startExport();
  services.mediaStore.state.isAlbumRefused = true;

  await finishExport();

  expect([getProject()?.error, await countTemporaryFiles()]).toEqual(['album_refused', 0]);
});

describe('after the app was killed during an export', () => {
  async function killAndRelaunch() {
    const context = await startExport();
    await runPartOfExport();
    jest.clearAllTimers();
    return { ...context, stores: (await launchStores(context.services)).stores };
  }

  test('the project is failed', async () => {
    const { stores, projectId } = await killAndRelaunch();

    expect(stores.projects.getProject(projectId)).toMatchObject({
      status: 'failed',
      error: 'export_interrupted',
    });
  });

  test('the partial file is deleted', async () => {
    const { countTemporaryFiles } = await killAndRelaunch();

    expect(await countTemporaryFiles()).toBe(0);
  });

  test('a retry succeeds', async () => {
    const { stores, projectId } = await killAndRelaunch();

    void stores.exports.enqueue(projectId, VIDEO);
    await finishExport();

    expect(stores.projects.getProject(projectId)).toMatchObject({ status: 'exported', error: undefined });
  });
});
