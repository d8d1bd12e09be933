import SQLite, {type SQLiteDatabase} from 'react-native-sqlite-storage';
import type {SqliteAdapter} from '../../../types/adapters/storage';

/** A failed statement is reported as a plain object. */
function rethrowAsError({message}: {message: string}): never {
  throw new Error(message);
}

export function createSqliteAdapter(): SqliteAdapter {
  SQLite.enablePromise(true);

  return {
    async openDatabase() {
      // The promise of `openDatabase` resolves at once, even if opening fails.
      const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
        // On iOS, this location is excluded from backups, as the keychain entries are.
        SQLite.openDatabase({name: 'tallycue.sqlite', location: 'default'}, resolve, reject);
      });
      return {
        async queryRows(sql) {
          const [result] = await database.executeSql(sql).catch(rethrowAsError);
          return result.rows.raw();
        },
        async executeBatch(statements) {
          // The callback must be synchronous: an `await` in it would commit early.
          await database
            .transaction(transaction =>
              statements.forEach(([sql, parameters]) => transaction.executeSql(sql, parameters)),
            )
            .catch(rethrowAsError);
        },
      };
    },
  };
}
