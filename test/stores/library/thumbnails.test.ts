import { createThumbnailsStore } from '@/stores/library/thumbnails';
import { createVideo } from '@/test/fakes/data';
import { createFakeServices } from '@/test/fakes/services';

function createThumbnails() {
  const services = createFakeServices();
  return {
    services,
    thumbnails: createThumbnailsStore(services),
    createThumbnail: services.thumbnails.createThumbnail,
  };
}

test('decodes a frame once for simultaneous requests', async () => {
  const { thumbnails, createThumbnail } = createThumbnails();

  await Promise.all(Array.from({ length: 6 }, () => thumbnails.loadUri(createVideo())));

  expect(createThumbnail).toHaveBeenCalledTimes(1);
});

test('reuses the files of an earlier launch', async () => {
  const { services, thumbnails, createThumbnail } = createThumbnails();
  await thumbnails.loadUri(createVideo());

  await createThumbnailsStore(services).loadUri(createVideo());

  expect(createThumbnail).toHaveBeenCalledTimes(1);
});

test('decodes again after the video file changed', async () => {
  const { thumbnails, createThumbnail } = createThumbnails();
  await thumbnails.loadUri(createVideo());

  await thumbnails.loadUri(createVideo({ sizeBytes: 1 }));

  expect(createThumbnail).toHaveBeenCalledTimes(2);
});

test('does not decode for a request that was aborted while it waited', async () => {
  const { thumbnails, createThumbnail } = createThumbnails();
  const controller = new AbortController();

  const request = thumbnails.loadUri(createVideo(), {}, controller.signal);
  controller.abort();
  await request;

  expect(createThumbnail).not.toHaveBeenCalled();
});

test('keeps at most 1,500 files', async () => {
  const { services, thumbnails } = createThumbnails();

  for (let positionMs = 0; positionMs < 1_510; positionMs += 1)
    await thumbnails.loadUri(createVideo(), { positionMs });

  expect(services.fileSystem.files.size).toBe(1_500);
});

test('resolves with null for a frame that cannot be decoded', async () => {
  const { thumbnails, createThumbnail } = createThumbnails();
  createThumbnail.mockRejectedValueOnce(new Error('No decoder'));

  expect(await thumbnails.loadUri(createVideo())).toBeNull();
});

test('takes a later frame as the poster when the first is blank', async () => {
  const { services, thumbnails, createThumbnail } = createThumbnails();
  createThumbnail.mockImplementationOnce(async ({ outputUri }) =>
    services.fileSystem.setFile(outputUri, new Uint8Array(1_500)),
  );

  await thumbnails.loadUri(createVideo({ durationMs: 100_000 }));

  expect(createThumbnail.mock.calls.map(([request]) => request.positionMs)).toEqual([15_000, 40_000]);
});
