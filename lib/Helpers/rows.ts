interface Identified {
  id: string;
}

export function findRow<Row extends Identified>(rows: Row[], id?: string | null): Row | null {
  return rows.find(row => row.id === id) ?? null;
}

/** Replaces the row with the same id, or appends `savedRow`. */
export function upsertRow<Row extends Identified>(rows: Row[], savedRow: Row): Row[] {
  return findRow(rows, savedRow.id)
    ? rows.map(row => (row.id === savedRow.id ? savedRow : row))
    : [...rows, savedRow];
}

/** Has no effect when the row has been deleted. */
export function patchRow<Row extends Identified>(
  rows: Row[],
  id: string,
  changes: Partial<Row>,
): Row[] {
  return rows.map(row => (row.id === id ? {...row, ...changes} : row));
}

export function removeRow<Row extends Identified>(rows: Row[], id: string): Row[] {
  return rows.filter(row => row.id !== id);
}
