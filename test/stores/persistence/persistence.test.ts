import * as v from 'valibot';

import { createPersistence } from '@/stores/persistence/persistence';
import { createFakeStorage } from '@/test/fakes/system';

function createTestPersistence(storage = createFakeStorage()) {
  const persistence = createPersistence(storage);
  const notes = persistence.createVideoCollection(
    'notes',
    v.object({ videoId: v.string(), text: v.string() }),
  );
  const settings = persistence.createSettings('settings', v.object({ size: v.number(), name: v.string() }), {
    size: 1,
    name: 'default',
  });
  return { storage, persistence, notes, settings };
}

async function loadPersistence(entries: Record<string, string> = {}) {
  const context = createTestPersistence();
  for (const [key, text] of Object.entries(entries)) context.storage.entries.set(key, text);
  await context.persistence.load();
  return context;
}

const STORED_NOTE = '{"version":1,"data":{"videoId":"a","text":"first"}}';

test('stores a record under its own key with the format version', async () => {
  const { notes, persistence, storage } = await loadPersistence();

  notes.setRecord('a', { videoId: 'a', text: 'first' });
  await persistence.flush();

  expect(Object.fromEntries(storage.entries)).toEqual({ 'offcut/notes/a': STORED_NOTE });
});

test('loads a record whose identifier contains slashes', async () => {
  const { notes } = await loadPersistence({ 'offcut/notes/content://media/7': STORED_NOTE });

  expect(notes.getRecord('content://media/7')?.text).toBe('first');
});

test.each([
  '{"version":1,"da',
  '{"version":1,"data":{"videoId":5}}',
  '{"version":2,"data":{"videoId":"b","text":""}}',
])('loses only the unreadable record %s', async (text) => {
  const { notes } = await loadPersistence({ 'offcut/notes/a': STORED_NOTE, 'offcut/notes/b': text });

  expect([...notes.records$.peek().keys()]).toEqual(['a']);
});

test('leaves an unreadable record in storage', async () => {
  const { notes, persistence, storage } = await loadPersistence({ 'offcut/notes/b': 'damaged' });

  notes.setRecord('a', { videoId: 'a', text: 'first' });
  await persistence.flush();

  expect(storage.entries.get('offcut/notes/b')).toBe('damaged');
});

test('uses the default for an unreadable setting and keeps the others', async () => {
  const { settings } = await loadPersistence({
    'offcut/settings/size': '{"version":1,"data":"large"}',
    'offcut/settings/name': '{"version":1,"data":"mine"}',
  });

  expect(settings.values$.peek()).toEqual({ size: 1, name: 'mine' });
});

test('refuses writes after a failed read', async () => {
  const { persistence, settings, storage } = createTestPersistence();
  storage.getAllKeys.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await expect(persistence.load()).rejects.toThrow('SQLITE_BUSY');

  expect(() => settings.update({ size: 2 })).toThrow('before persistence.load() resolved');
});

test('reports a failed write', async () => {
  const { persistence, settings, storage } = await loadPersistence();
  storage.multiSet.mockRejectedValue(new Error('SQLITE_FULL'));

  settings.update({ size: 2 });
  await persistence.flush();

  expect(persistence.hasSaveFailed$.peek()).toBe(true);
});

test('repeats a failed write at the next flush', async () => {
  const { persistence, settings, storage } = await loadPersistence();
  storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  settings.update({ size: 2 });
  await persistence.flush();

  expect(storage.entries.get('offcut/settings/size')).toBe('{"version":1,"data":2}');
});

test('moves a video record to its new identifier', async () => {
  const { notes, persistence } = await loadPersistence({ 'offcut/notes/a': STORED_NOTE });

  persistence.replaceVideoId('a', 'z');

  expect([...notes.records$.peek()]).toEqual([['z', { videoId: 'z', text: 'first' }]]);
});
