import { fireEvent, screen } from '@testing-library/react-native';

import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { ExportError } from '@/lib/errors';
import type { ExportStatus } from '@/stores/projects/projects';
import { createMediaInfo, createSubtitleTrack, createVideo } from '@/test/fakes/data';
import { FAKE_EXPORT_DURATION_MS } from '@/test/fakes/exporter';
import type { FakeServices } from '@/test/fakes/services';
import { renderExportSheet } from '@/test/support/exportFlow';
import {
  pressControl,
  renderApp,
  renderAppWith,
  runAndSettle,
  runVideoAction,
} from '@/test/support/renderApp';
import { createTestStores } from '@/test/support/stores';

const VIDEO = createVideo();
const finishExport = () => runAndSettle(() => {}, FAKE_EXPORT_DURATION_MS);
const getStartedRecipe = (services: FakeServices) => services.exporter.start.mock.calls[0][0];

async function renderProjects({
  recipe = {} as Partial<Recipe>,
  exportStatus = { status: 'draft' } as ExportStatus,
  prepare = (_services: FakeServices) => {},
} = {}) {
  const { services, stores } = await createTestStores();
  const projectId = stores.projects.createProject(VIDEO, {
    ...createDefaultRecipe(createMediaInfo()),
    ...recipe,
  });
  stores.projects.setExportStatus(projectId, exportStatus);
  await stores.persistence.flush();
  prepare(services);
  const context = await renderAppWith(services);
  await pressControl('Projects');
  return context;
}

describe('the export sheet', () => {
  test('disables presets above the source resolution', async () => {
    await renderExportSheet({ videos: [createVideo({ width: 1280, height: 720 })] });

    expect(screen.getByRole('radio', { name: '1080p' })).toBeDisabled();
  });

  test('says when the result would be larger than the original', async () => {
    await renderExportSheet({ videos: [createVideo({ sizeBytes: 20_000_000 })] });

    await pressControl('720p', 'radio');

    expect(screen.getByText('The new file will be larger than the original.')).toBeOnTheScreen();
  });

  test('says when subtitles will be left out', async () => {
    await renderExportSheet({ mediaInfos: { [VIDEO.id]: { subtitleTracks: [createSubtitleTrack()] } } });

    expect(screen.getByText('1 subtitle track will be left out.')).toBeOnTheScreen();
  });

  async function typeTargetSize(text: string) {
    const context = await renderExportSheet();
    await pressControl('Fit to size', 'switch');
    await pressControl('Other', 'radio');
    await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Size in megabytes'), text));
    await pressControl('Export');
    return context;
  }

  test('exports with a typed target size', async () => {
    const { services } = await typeTargetSize('62,5');

    expect(getStartedRecipe(services).targetSizeBytes).toBe(62_500_000);
  });

  test.each(['abc', '0.1'])('does not export with the typed size "%s"', async (text) => {
    const { services } = await typeTargetSize(text);

    expect(services.exporter.start).not.toHaveBeenCalled();
  });

  test('"Convert to MP4" opens with Lossless on for H.264 with AAC', async () => {
    await renderApp({
      videos: [{ ...VIDEO, fileName: 'Canyon road.mkv' }],
      mediaInfos: { [VIDEO.id]: { container: 'mkv' } },
    });

    await runVideoAction('Convert to MP4');

    expect(screen.getByRole('switch', { name: 'Lossless' })).toBeChecked();
  });

  test('"Convert to MP4" offers no options for a file with no picture', async () => {
    await renderApp({
      videos: [{ ...VIDEO, fileName: 'Canyon road.mkv' }],
      mediaInfos: { [VIDEO.id]: { videoCodec: null, width: 0, height: 0 } },
    });

    await runVideoAction('Convert to MP4');

    expect(screen.getByRole('heading', { name: 'This file has no picture' })).toBeOnTheScreen();
  });

  test('an edit other than a trim disables Lossless and says why', async () => {
    await renderProjects({ recipe: { speed: 2 } });
    await pressControl('Open Canyon road');

    await pressControl('Export');

    expect(screen.getByRole('switch', { name: 'Lossless' })).toBeDisabled();
    expect(screen.getByText("Lossless can't change the speed. It can only trim.")).toBeOnTheScreen();
  });

  test('success shows the real size, and Play plays the new file', async () => {
    const { services, player } = await renderExportSheet();
    await pressControl('Export');
    await finishExport();
    expect(screen.getByText('2.5 MB')).toBeOnTheScreen();

    await pressControl('Play');

    expect(player.state).toMatchObject({
      isPlaying: true,
      source: { uri: services.mediaStore.state.videos[1].uri },
    });
  });

  test('success says when only the gallery could be written', async () => {
    const { services } = await renderExportSheet();
    services.mediaStore.state.isAlbumAvailable = false;

    await pressControl('Export');
    await finishExport();

    expect(screen.getByText(/^Saved to your gallery/)).toBeOnTheScreen();
  });

  test('a full disk shows "Not enough storage"', async () => {
    const { services } = await renderExportSheet();
    await pressControl('Export');

    await runAndSettle(() => services.exporter.fail(new ExportError('insufficient_storage', 'freeBytes=0')));

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });

  test('an undecodable audio track leads from Convert to the editor', async () => {
    const { services } = await renderApp({ videos: [{ ...VIDEO, fileName: 'Canyon road.mkv' }] });
    await runVideoAction('Convert to MP4');
    await pressControl('Export');
    await runAndSettle(() => services.exporter.fail(new ExportError('unsupported_audio_codec', 'codec=dts')));

    await pressControl('Change the edit');

    expect(screen.getByRole('tab', { name: 'Audio' })).toBeOnTheScreen();
  });

  test('a hidden export shows its progress in Projects', async () => {
    await renderExportSheet();
    await pressControl('Export');

    await pressControl('Hide');
    await pressControl('Back');
    await pressControl('Projects');

    expect(screen.getByText(/^Exporting \d+%$/)).toBeOnTheScreen();
  });
});

describe('Projects', () => {
  test('flags a project whose source was deleted', async () => {
    await renderProjects({ prepare: (services) => void (services.mediaStore.state.videos = []) });

    expect(screen.getByText('Video missing')).toBeOnTheScreen();
  });

  test('does not call a source outside the selection missing', async () => {
    await renderProjects({
      prepare: (services) => void (services.mediaStore.state.permissionStatus = 'partial'),
    });

    expect(screen.getByText('No access')).toBeOnTheScreen();
  });

  test('offers the selection for a source outside it', async () => {
    const { services } = await renderProjects({
      prepare: (services) => void (services.mediaStore.state.permissionStatus = 'partial'),
    });
    await pressControl('More for Canyon road');

    await pressControl('Allow access');

    expect(services.mediaStore.changeSelection).toHaveBeenCalledTimes(1);
  });

  test('retries an interrupted export with its recipe', async () => {
    const { services } = await renderProjects({
      recipe: { trimStartMs: 4_000 },
      exportStatus: { status: 'exporting' },
    });
    expect(screen.getByText('Export was interrupted')).toBeOnTheScreen();

    await pressControl('Retry Canyon road');

    expect(getStartedRecipe(services).trimStartMs).toBe(4_000);
  });

  test('offers no retry for a failure that needs an edit', async () => {
    await renderProjects({ exportStatus: { status: 'failed', error: 'unsupported_audio_codec' } });

    expect(screen.queryByRole('button', { name: 'Retry Canyon road' })).toBeNull();
  });

  test('duplicates a project', async () => {
    await renderProjects();
    await pressControl('More for Canyon road');

    await pressControl('Duplicate');

    expect(screen.getAllByText('Draft')).toHaveLength(2);
  });

  test('says when the exported file is gone', async () => {
    await renderProjects({ exportStatus: { status: 'exported', outputUri: 'file:///videos/deleted.mp4' } });
    await pressControl('More for Canyon road');

    await pressControl('Play export');

    expect(screen.getByText(/^This file is gone/)).toBeOnTheScreen();
  });

  test('deletes a project after confirmation, and no video', async () => {
    const { services } = await renderProjects();
    await pressControl('More for Canyon road');
    await pressControl('Delete project');

    await pressControl('Delete');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(services.mediaStore.state.videos).toEqual([VIDEO]);
  });
});
