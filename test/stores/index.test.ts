import { createDefaultRecipe } from '@/lib/editor/recipe';
import { startStores } from '@/stores';
import { createMediaInfo, createVideo } from '@/test/fakes/data';
import { createTestStores, flushPromises } from '@/test/support/stores';

test('a second start, as after a remount of the app, leaves a running export alone', async () => {
  const { stores } = await createTestStores();
  const projectId = stores.projects.createProject(createVideo(), createDefaultRecipe(createMediaInfo()));
  stores.projects.setExportStatus(projectId, { status: 'exporting' });

  await startStores(stores);

  expect(stores.projects.getProject(projectId)?.status).toBe('exporting');
});

describe('a failed save', () => {
  async function failSave() {
    const { services, stores } = await createTestStores();
    services.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    stores.preferences.update({ speed: 2 });
    await flushPromises();
    return { services, stores };
  }

  test('is reported again when its retry fails', async () => {
    const { services, stores } = await failSave();
    services.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    stores.notifications.current$.peek()?.action?.onPress();
    stores.notifications.dismiss();
    await flushPromises();

    expect(stores.notifications.current$.peek()?.text).toMatch(/couldn't be saved/);
  });

  test('is written on return to the app', async () => {
    const { services } = await failSave();

    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(services.storage.entries.get('offcut/preferences/speed')).toBe('{"version":1,"data":2}');
  });
});
