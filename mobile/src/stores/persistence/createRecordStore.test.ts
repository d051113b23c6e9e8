import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { failStorageWrites } from '../../../test/failStorageWrites';
import { createRecordStore } from './createRecordStore';
import { flushWrites, useWriteStatus } from './writeQueue';

const FIRST_NOTE = { id: 'first', text: 'First' };
const SECOND_NOTE = { id: 'second', text: 'Second' };

async function loadNoteStore() {
  const schema = z.object({ id: z.string(), text: z.string() });
  const store = createRecordStore({ name: 'notes', version: 1, schema }, (note) => note.id);
  await flushWrites();
  await store.load();
  return store;
}

describe('createRecordStore', () => {
  it('loads the records that an earlier instance saved', async () => {
    (await loadNoteStore()).put(FIRST_NOTE, SECOND_NOTE);

    expect((await loadNoteStore()).getState()).toEqual({ first: FIRST_NOTE, second: SECOND_NOTE });
  });

  it('does not load a removed record', async () => {
    (await loadNoteStore()).put(FIRST_NOTE, SECOND_NOTE);

    (await loadNoteStore()).remove('first');

    expect((await loadNoteStore()).getState()).toEqual({ second: SECOND_NOTE });
  });

  it.each([
    ['truncated JSON', '{"version":1,"da'],
    ['an invalid field', '{"version":1,"data":{"id":"first","text":7}}'],
    ['an unknown version', '{"version":2,"data":{"id":"first","text":"First"}}'],
  ])('loads the other records when one has %s', async (_description, text) => {
    (await loadNoteStore()).put(SECOND_NOTE);
    await AsyncStorage.setItem('store/notes/first', text);

    expect((await loadNoteStore()).getState()).toEqual({ second: SECOND_NOTE });
  });

  it('keeps a backup of an unreadable record that a later write replaces', async () => {
    await AsyncStorage.setItem('store/notes/first', '{"version":1,"da');

    (await loadNoteStore()).put(FIRST_NOTE);
    await flushWrites();

    expect(await AsyncStorage.getItem('backup/store/notes/first')).toBe('{"version":1,"da');
  });

  it('reports a write that storage refuses', async () => {
    const store = await loadNoteStore();
    failStorageWrites();

    store.put(FIRST_NOTE);
    await flushWrites();

    expect(useWriteStatus.getState().hasFailedWrite).toBe(true);
  });

  it('writes a refused record once storage accepts writes again', async () => {
    const store = await loadNoteStore();
    const restoreStorage = failStorageWrites();
    store.put(FIRST_NOTE);
    await flushWrites();

    restoreStorage();

    expect((await loadNoteStore()).getState()).toEqual({ first: FIRST_NOTE });
  });

  it('evicts cached responses when storage refuses a record', async () => {
    const store = await loadNoteStore();
    await AsyncStorage.setItem('cache/movers', '{}');
    failStorageWrites();

    store.put(FIRST_NOTE);
    await flushWrites();

    expect(await AsyncStorage.getItem('cache/movers')).toBeNull();
  });
});
