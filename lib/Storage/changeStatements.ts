import type {SqlStatement, SqlValue} from '../../types/adapters/storage';
import type {StoredRecords} from '../../types/records';
import {TABLE_NAMES, type TableName} from './rowSchemas';

type Row = {id: string};
type FieldValue = SqlValue | boolean | undefined;

function getSqlValues(row: Row, columns: string[]): SqlValue[] {
  const fields: Record<string, FieldValue> = row;
  return columns.map(column => {
    const value = fields[column];
    return typeof value === 'boolean' ? Number(value) : value ?? null;
  });
}

function createWriteStatement(table: TableName, row: Row, previousRow?: Row): SqlStatement {
  // The previous row's columns are included, so that a removed field becomes NULL.
  const columns = Object.keys({...previousRow, ...row});
  const values = getSqlValues(row, columns);
  if (previousRow) {
    const assignments = columns.map(column => `"${column}" = ?`).join(', ');
    return [`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...values, row.id]];
  }
  const names = columns.map(column => `"${column}"`).join(', ');
  return [`INSERT INTO ${table} (${names}) VALUES (${columns.map(() => '?').join(', ')})`, values];
}

/** Returns the statements that turn `previous` into `next`. Rows are compared by identity. */
export function createChangeStatements(
  previous: StoredRecords,
  next: StoredRecords,
): SqlStatement[] {
  const changedTables = TABLE_NAMES.filter(table => previous[table] !== next[table]);
  const writes = changedTables.flatMap(table => {
    const previousRowById = new Map<string, Row>(previous[table].map(row => [row.id, row]));
    const rows: Row[] = next[table];
    return rows
      .filter(row => previousRowById.get(row.id) !== row)
      .map(row => createWriteStatement(table, row, previousRowById.get(row.id)));
  });
  const deletes = changedTables.reverse().flatMap(table => {
    const nextIds = new Set(next[table].map(row => row.id));
    const rows: Row[] = previous[table];
    return rows
      .filter(row => !nextIds.has(row.id))
      .map((row): SqlStatement => [`DELETE FROM ${table} WHERE id = ?`, [row.id]]);
  });
  return [...writes, ...deletes];
}
