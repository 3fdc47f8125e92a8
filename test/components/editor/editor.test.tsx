import { fireEvent, screen } from '@testing-library/react-native';

import { getColorMatrix, IDENTITY_COLOR_MATRIX } from '@/lib/editor/colorMatrix';
import { FileError } from '@/lib/errors';
import { dragGesture, dragTimeline, renderEditor } from '@/test/support/editorScreen';
import { pressControl, renderApp, runAndSettle, runVideoAction } from '@/test/support/renderApp';

const NOIR_MATRIX = getColorMatrix({ filter: 'noir', brightness: 0, contrast: 0, saturation: 0 });

const getPreviewMatrix = () => screen.getAllByTestId('video-view').at(-1)?.props.colorMatrix;

async function selectNoirFilter() {
  await pressControl('Filter', 'tab');
  await pressControl('Noir', 'radio');
}

test('says that the edit is saved after a drag', async () => {
  await renderEditor();

  await dragTimeline(0, 8_800);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test("closes when another app's file opens in the player", async () => {
  const { services } = await renderEditor();

  await runAndSettle(() => services.lifecycle.openFile(services.mediaStore.state.videos[0].uri));

  expect(screen.queryByTestId('stage', { includeHiddenElements: true })).toBeNull();
});

test('says that the edit is not saved when storage fails', async () => {
  const { services } = await renderEditor();
  services.storage.multiSet.mockRejectedValue(new Error('SQLITE_FULL'));

  await dragTimeline(0, 8_800);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('repeats a held nudge, and undoes the whole hold at once', async () => {
  await renderEditor();
  const getNudge = () => screen.getByRole('button', { name: 'End one frame earlier' });
  await runAndSettle(() => fireEvent(getNudge(), 'longPress'), 240);
  await runAndSettle(() => fireEvent(getNudge(), 'pressOut'));
  expect(screen.getByText('0:59.90')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('1:00.00')).toBeOnTheScreen();
});

test('shortens the output by a cut until the cut is removed', async () => {
  await renderEditor();
  await dragTimeline(20_000, 30_000);
  await pressControl('Cut out a part');
  expect(screen.getByText('/ 0:52')).toBeOnTheScreen();

  await pressControl('Remove the cut from 0:30 to 0:37');

  expect(screen.getByText('/ 1:00')).toBeOnTheScreen();
});

test("shows the crop's pixel size after a corner is dragged", async () => {
  await renderEditor();
  await pressControl('Crop', 'tab');

  await dragGesture('crop frame', { x: 22, y: 22 }, { x: 122, y: 72 });

  expect(screen.getByText('1720 × 980')).toBeOnTheScreen();
});

test('applies an aspect preset to the rotated picture', async () => {
  await renderEditor();
  await pressControl('Rotate', 'tab');
  await pressControl('Rotate right');
  await pressControl('Aspect', 'tab');

  await pressControl('4:5', 'radio');

  expect(screen.getByText('1080 × 1350')).toBeOnTheScreen();
});

test("shows the original colours in place of the filter's while the picture is held", async () => {
  await renderEditor();
  await selectNoirFilter();
  expect(getPreviewMatrix()).toEqual(NOIR_MATRIX);

  await runAndSettle(() => fireEvent(screen.getByRole('button', { name: 'Preview' }), 'longPress'));

  expect(getPreviewMatrix()).toEqual(IDENTITY_COLOR_MATRIX);
});

test("clears a tool's dot with Reset", async () => {
  await renderEditor();
  await selectNoirFilter();
  expect(screen.getByHintText('Has changes')).toHaveAccessibleName('Filter');

  await pressControl('Reset filter');

  expect(screen.queryByHintText('Has changes')).toBeNull();
});

test('shows the new length at another speed', async () => {
  await renderEditor();
  await pressControl('Speed', 'tab');

  await pressControl('1.5×', 'radio');

  expect(screen.getByText('New length 0:40.00, was 1:00.00')).toBeOnTheScreen();
});

test('pauses the preview when the export sheet opens', async () => {
  const { player } = await renderEditor();
  await pressControl('Play');

  await pressControl('Export');

  expect(player.isPlaying()).toBe(false);
});

test('releases the player on Back', async () => {
  const { player } = await renderEditor();

  await pressControl('Back');

  expect(player.state.isReleased).toBe(true);
});

test('opens on a second attempt after a read failure', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.playableSources, 'prepare').mockRejectedValueOnce(new FileError('io_failure', 'EIO'));
  await runVideoAction('Edit');
  expect(screen.getByText("The file couldn't be read")).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
});

test('shows the progress of a working copy, which Cancel aborts', async () => {
  const { services } = await renderApp();
  const prepare = jest
    .spyOn(services.playableSources, 'prepare')
    .mockImplementation((_uri, _mediaInfo, options) => {
      options?.onProgress?.(0.42);
      return new Promise(() => {});
    });
  await runVideoAction('Edit');
  expect(screen.getByText('42%')).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(prepare.mock.calls[0][2]?.signal?.aborted).toBe(true);
});
