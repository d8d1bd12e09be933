import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import initSqlJs, {type Database} from 'sql.js';
import type {SqlDatabase, SqlRow, StorageAdapters} from '../../types/adapters/storage';

export const DATABASE_FILE_NAME = 'tallycue.sqlite';
export const SECRETS_FILE_NAME = 'secrets.json';
export const PREFERENCES_FILE_NAME = 'preferences.json';

/** File contents by name. A `Map` satisfies it. */
export interface FileStore {
  get(fileName: string): Uint8Array | undefined;
  set(fileName: string, bytes: Uint8Array): unknown;
}

export type PersistentStorage = Omit<StorageAdapters, 'websiteData'>;

export function createDirectoryFileStore(directory: string): FileStore {
  mkdirSync(directory, {recursive: true});
  return {
    get(fileName) {
      const path = join(directory, fileName);
      return existsSync(path) ? readFileSync(path) : undefined;
    },
    set(fileName, bytes) {
      const path = join(directory, fileName);
      writeFileSync(`${path}.tmp`, bytes, {mode: 0o600});
      renameSync(`${path}.tmp`, path);
    },
  };
}

async function openDatabase(files: FileStore): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs();
  const connectionPragmas: string[] = [];

  /** Reads the file for each call, so that two pages of one phone cannot overwrite each other. */
  function runOnDatabase<Result>(operation: (database: Database) => Result): Result {
    const bytes = files.get(DATABASE_FILE_NAME);
    const database = new sqlJs.Database(bytes && new Uint8Array(bytes));
    try {
      connectionPragmas.forEach(sql => database.run(sql));
      return operation(database);
    } finally {
      database.close();
    }
  }

  return {
    async queryRows(sql) {
      const [result] = runOnDatabase(database => database.exec(sql));
      if (/^PRAGMA .*=/.test(sql)) {
        connectionPragmas.push(sql);
      }
      return (result?.values ?? []).map(
        values =>
          Object.fromEntries(result.columns.map((name, index) => [name, values[index]])) as SqlRow,
      );
    },
    executeBatch: async statements =>
      runOnDatabase(database => {
        database.run('BEGIN');
        statements.forEach(([sql, parameters]) => database.run(sql, parameters));
        database.run('COMMIT');
        files.set(DATABASE_FILE_NAME, database.export());
      }),
  };
}

/** Keeps rows, secrets and preferences in three separate files. */
export function createNodeStorage(files: FileStore): PersistentStorage {
  const readEntries = (fileName: string): Record<string, string> =>
    JSON.parse(Buffer.from(files.get(fileName) ?? []).toString() || '{}');
  const writeEntries = (fileName: string, entries: Record<string, string | undefined>): void => {
    files.set(fileName, Buffer.from(JSON.stringify(entries)));
  };
  const writeEntry = (fileName: string, key: string, value?: string): void =>
    writeEntries(fileName, {...readEntries(fileName), [key]: value});

  return {
    sqlite: {openDatabase: () => openDatabase(files)},
    keychain: {
      getSecret: async secretRef => readEntries(SECRETS_FILE_NAME)[secretRef] ?? null,
      setSecret: async (secretRef, secret) => writeEntry(SECRETS_FILE_NAME, secretRef, secret),
      deleteSecret: async secretRef => writeEntry(SECRETS_FILE_NAME, secretRef),
      listSecretRefs: async () => Object.keys(readEntries(SECRETS_FILE_NAME)),
    },
    preferences: {
      getItem: async key => readEntries(PREFERENCES_FILE_NAME)[key] ?? null,
      setItem: async (key, value) => writeEntry(PREFERENCES_FILE_NAME, key, value),
      clearItems: async () => writeEntries(PREFERENCES_FILE_NAME, {}),
    },
  };
}
