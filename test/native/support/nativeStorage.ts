import initSqlJs from 'sql.js';
import {nativeModules} from './nativeModules';

/** Backs the SQLite module with an empty in-memory database. */
export async function installSqliteDatabase() {
  const database = new (await initSqlJs()).Database();

  function runStatement({sql, params}) {
    try {
      const rows = [];
      database.each(sql, params, row => rows.push(row));
      return {type: 'success', result: {rows}};
    } catch (error) {
      return {type: 'error', result: {message: error.message}};
    }
  }

  nativeModules.SQLite.open.mockImplementation((_options, onSuccess) => setImmediate(onSuccess));
  // As on a phone, the statements after a failed one still run.
  nativeModules.SQLite.backgroundExecuteSqlBatch.mockImplementation(({executes}, onSuccess) =>
    setImmediate(onSuccess, executes.map(runStatement)),
  );
}

/** Backs the keychain module with the returned map of passwords by service. */
export function installKeychain() {
  const passwords = new Map();
  const keychain = nativeModules.RNKeychainManager;
  keychain.setGenericPasswordForOptions.mockImplementation(async ({service}, _name, password) => {
    passwords.set(service, password);
    return {service};
  });
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({service}) => passwords.has(service) && {password: passwords.get(service)},
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(async ({service}) =>
    passwords.delete(service),
  );
  keychain.getAllGenericPasswordServices.mockImplementation(async () => [...passwords.keys()]);
  return passwords;
}
