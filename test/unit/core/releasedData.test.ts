import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createNodeStorage} from '../../../dev/phone/nodeStorage';
import {createPreferenceService} from '../../../lib/Services/preferences';
import {createRecordService} from '../../../lib/Services/records';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures');

// Each directory holds the files that one format version wrote. Only `expected.json` may change.
it.each(readdirSync(FIXTURE_DIRECTORY))('opens the whole data of %s', async versionName => {
  const directory = join(FIXTURE_DIRECTORY, versionName);
  const files = new Map(
    readdirSync(directory).map(name => [name, readFileSync(join(directory, name))]),
  );
  const expected = JSON.parse(files.get('expected.json'));
  const expectedSecrets = Object.entries(JSON.parse(files.get('secrets.json')));
  const storage = createNodeStorage(files);
  const records = createRecordService(storage);
  const preferences = createPreferenceService(storage.preferences);

  await preferences.loadPreferences();
  await records.loadRecords();
  // Waits for the keychain clean-up that loading has queued.
  await records.updateRecords(() => ({}));

  expect(records.store.getState()).toEqual(expected.records);
  expect(preferences.store.getState()).toEqual(expected.preferences);
  expect(Object.values(expected.records)).not.toContainEqual([]);
  for (const [secretRef, secret] of expectedSecrets) {
    expect(await records.getSecret(secretRef)).toBe(secret);
  }
});
