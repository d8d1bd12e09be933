import {nativeModules} from './support/nativeModules';
import {createKeychainAdapter} from '../../lib/Compat/persistence/keychain';
import {createSqliteAdapter} from '../../lib/Compat/persistence/sqlite';
import {installKeychain, installSqliteDatabase} from './support/nativeStorage';

const {SQLite, RNKeychainManager} = nativeModules;

describe('SQLite', () => {
  const INSERT = 'INSERT INTO items VALUES (?, ?)';

  beforeEach(installSqliteDatabase);

  async function openDatabase() {
    const database = await createSqliteAdapter().openDatabase();
    await database.executeBatch([['CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT)', []]]);
    return database;
  }

  it('rejects when the file cannot be opened, and opens it on a retry', async () => {
    let adapter;
    // The library remembers open databases.
    jest.isolateModules(() => {
      jest.doMock('react-native', () => ({NativeModules: nativeModules}));
      adapter = require('../../lib/Compat/persistence/sqlite').createSqliteAdapter();
    });
    SQLite.open.mockImplementationOnce((_options, _onSuccess, onError) => setImmediate(onError));

    await expect(adapter.openDatabase()).rejects.toThrow('Could not open database');
    const database = await adapter.openDatabase();
    expect(await database.queryRows('PRAGMA user_version')).toEqual([{user_version: 0}]);
  });

  it('binds parameters and returns rows by column name', async () => {
    const database = await openDatabase();
    await database.executeBatch([
      [INSERT, [1, "'); DROP TABLE items; --"]],
      [INSERT, [2, null]],
    ]);

    expect(await database.queryRows('SELECT * FROM items')).toEqual([
      {id: 1, name: "'); DROP TABLE items; --"},
      {id: 2, name: null},
    ]);
  });

  it('rolls back a whole batch when one statement fails', async () => {
    const database = await openDatabase();
    const statements = [1, 1, 2].map(id => [INSERT, [id, 'name']]);

    await expect(database.executeBatch(statements)).rejects.toThrow('UNIQUE constraint failed');
    expect(await database.queryRows('SELECT * FROM items')).toEqual([]);
  });

  it('rejects a failed query, and runs a pragma outside a transaction', async () => {
    const database = await openDatabase();
    await expect(database.queryRows('SELECT * FROM missing')).rejects.toThrow('no such table');
    await database.queryRows('PRAGMA foreign_keys = ON');

    expect(await database.queryRows('PRAGMA foreign_keys')).toEqual([{foreign_keys: 1}]);
  });
});

describe('keychain', () => {
  it('stores a secret for this phone only, readable while locked', async () => {
    installKeychain();
    const keychain = createKeychainAdapter();
    await keychain.setSecret('ref-1', 'test-key');

    expect(await keychain.getSecret('ref-1')).toBe('test-key');
    expect(RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('lists only its own entries', async () => {
    installKeychain().set('another.library', 'value');
    const keychain = createKeychainAdapter();
    await keychain.setSecret('ref-1', 'test-key');

    expect(await keychain.listSecretRefs()).toEqual(['ref-1']);
  });

  it('distinguishes a missing entry from a failure', async () => {
    installKeychain();
    const keychain = createKeychainAdapter();
    RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('locked'));
    RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(keychain.getSecret('ref-1')).rejects.toThrow('locked');
    await expect(keychain.setSecret('ref-1', 'test-key')).rejects.toThrow('resolved false');
    expect(await keychain.getSecret('ref-1')).toBeNull();
  });

  it('does not let a deletion overtake a slow write', async () => {
    const passwords = installKeychain();
    RNKeychainManager.setGenericPasswordForOptions.mockImplementationOnce(async ({service}) => {
      await new Promise(resolve => setImmediate(resolve));
      return passwords.set(service, 'test-key');
    });
    const keychain = createKeychainAdapter();
    await Promise.all([keychain.setSecret('ref-1', 'test-key'), keychain.deleteSecret('ref-1')]);

    expect(passwords.size).toBe(0);
  });
});
