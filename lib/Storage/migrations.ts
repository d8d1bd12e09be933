import type {SqlDatabase, SqlStatement} from '../../types/adapters/storage';
import {AppError} from '../Helpers/appError';
import {SCHEMA_VERSION_1} from './schema';

/** Entry `n` upgrades `user_version` `n` to `n + 1`. A released entry is never edited. */
const MIGRATIONS: string[][] = [SCHEMA_VERSION_1];

/** Applies each pending migration as one transaction. A newer database is left untouched. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.queryRows('PRAGMA user_version');
  const storedVersion = Number(row.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version is ${storedVersion}; maximum is ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map((sql): SqlStatement => [sql, []]));
  }
}
