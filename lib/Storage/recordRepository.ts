import type {SqliteAdapter} from '../../types/adapters/storage';
import type {StoredRecords} from '../../types/records';
import {rethrowAs} from '../Helpers/appError';
import {createChangeStatements} from './changeStatements';
import {migrateDatabase} from './migrations';
import {ROW_SCHEMAS, TABLE_NAMES} from './rowSchemas';

export interface RecordRepository {
  initialRecords: StoredRecords;
  /** Writes the difference in one transaction. */
  writeRecords(previous: StoredRecords, next: StoredRecords): Promise<void>;
}

export async function openRecordRepository(sqlite: SqliteAdapter): Promise<RecordRepository> {
  const database = await sqlite.openDatabase();
  await migrateDatabase(database);
  await database.queryRows('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, which would otherwise stay readable in the file's free pages.
  await database.queryRows('PRAGMA secure_delete = ON');

  const tables = await Promise.all(
    TABLE_NAMES.map(async table => {
      const rows = await database.queryRows(`SELECT * FROM ${table} ORDER BY rowid`);
      return [table, rows.map(row => ROW_SCHEMAS[table].parse(row))];
    }),
  );

  return {
    initialRecords: Object.fromEntries(tables),
    async writeRecords(previous, next) {
      const statements = createChangeStatements(previous, next);
      if (statements.length > 0) {
        await database.executeBatch(statements).catch(rethrowAs('saveFailed'));
      }
    },
  };
}
