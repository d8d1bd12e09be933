import {
  createNodeStorage,
  DATABASE_FILE_NAME,
  PREFERENCES_FILE_NAME,
  SECRETS_FILE_NAME,
} from '../../../dev/phone/nodeStorage';
import {createPreferenceService} from '../../../lib/Services/preferences';
import {createRecordService} from '../../../lib/Services/records';
import {createDestinationRow, STREAM_KEY} from '../../support/sampleRecords';

async function openRecords(files = new Map()) {
  const storage = createNodeStorage(files);
  const records = createRecordService(storage);
  await records.loadRecords();
  // Waits for the keychain clean-up that loading has queued.
  await records.updateRecords(() => ({}));
  return {files, records, ...storage};
}

function saveDestination(records, changes = {}) {
  return records.updateRecords((_, addSecret) => ({
    destinations: [createDestinationRow(addSecret, changes)],
  }));
}

async function createStoredDestination() {
  const context = await openRecords();
  await saveDestination(context.records);
  return context;
}

function readSecrets(files) {
  return Object.values(JSON.parse(files.get(SECRETS_FILE_NAME).toString()));
}

it('stores text as text', async () => {
  const label = `'); DROP TABLE destinations; --"?`;
  const {records, files} = await openRecords();
  await saveDestination(records, {label});

  const reopened = await openRecords(files);

  expect(reopened.records.store.getState().destinations).toEqual([
    expect.objectContaining({label}),
  ]);
  expect(reopened.records.store.getState()).toEqual(records.store.getState());
});

it('deletes a replaced key and the key of a deleted row', async () => {
  const {records, files} = await createStoredDestination();

  await saveDestination(records, {streamKey: 'second-key'});
  expect(readSecrets(files)).toEqual(['second-key']);

  await records.updateRecords(() => ({destinations: []}));
  expect(readSecrets(files)).toEqual([]);
});

it.each([
  [SECRETS_FILE_NAME, 'keychainFailed'],
  [DATABASE_FILE_NAME, 'saveFailed'],
])('keeps the previous row and key when %s cannot be written', async (failingName, code) => {
  const {records, files} = await createStoredDestination();
  const previousRecords = records.store.getState();
  const setFile = jest.spyOn(files, 'set').mockImplementation((fileName, bytes) => {
    if (fileName === failingName) {
      throw new Error('disk is full');
    }
    return Map.prototype.set.call(files, fileName, bytes);
  });

  await expect(
    saveDestination(records, {label: 'New', streamKey: 'new-key'}),
  ).rejects.toMatchObject({code});

  setFile.mockRestore();
  expect(records.store.getState()).toBe(previousRecords);
  expect(readSecrets(files)).toEqual([STREAM_KEY]);
  expect((await openRecords(files)).records.store.getState()).toEqual(previousRecords);
});

it('writes no table when one statement of an update fails', async () => {
  const {records, files} = await createStoredDestination();

  const update = records.updateRecords(({destinations: [row]}) => ({
    destinations: [{...row, label: 'Changed'}],
    templates: [{id: 'invalid', text: null}],
  }));

  await expect(update).rejects.toMatchObject({code: 'saveFailed'});
  expect((await openRecords(files)).records.store.getState().destinations[0].label).toBe(
    'Own server',
  );
});

it('deletes secrets without a row at launch', async () => {
  const {keychain, files} = await createStoredDestination();
  await keychain.setSecret('orphan', 'from an earlier installation');

  await openRecords(files);

  expect(readSecrets(files)).toEqual([STREAM_KEY]);
});

it('keeps a row whose secret is missing, and reports the secret', async () => {
  const {files} = await createStoredDestination();
  files.delete(SECRETS_FILE_NAME);

  const {records} = await openRecords(files);

  const [{keyRef}] = records.store.getState().destinations;
  expect(records.missingSecrets.getState().secretRefs).toEqual([keyRef]);
});

it.each([
  ['databaseTooNew', bytes => bytes.writeUInt32BE(99, 60)],
  ['databaseUnreadable', bytes => bytes.fill(7, 0, 200)],
])('reports %s and touches neither the file nor the keychain', async (code, changeHeader) => {
  const {files} = await createStoredDestination();
  const bytes = Buffer.from(files.get(DATABASE_FILE_NAME));
  changeHeader(bytes);
  files.set(DATABASE_FILE_NAME, Buffer.from(bytes));

  await expect(openRecords(files)).rejects.toMatchObject({code});

  expect(bytes.equals(files.get(DATABASE_FILE_NAME))).toBe(true);
  expect(readSecrets(files)).toEqual([STREAM_KEY]);
});

it('keeps the valid preferences when one field is invalid', async () => {
  const stored = {preferences: JSON.stringify({theme: 'sepia', language: 'de'})};
  const files = new Map([[PREFERENCES_FILE_NAME, Buffer.from(JSON.stringify(stored))]]);
  const preferences = createPreferenceService(createNodeStorage(files).preferences);

  await preferences.loadPreferences();

  expect(preferences.store.getState()).toMatchObject({theme: 'system', language: 'de'});
});
