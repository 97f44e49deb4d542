/** `rows` were fetched with a limit of one more than `size`, which tells whether another page follows. */
export function pageOf<Row, Cursor>(
  rows: Row[],
  size: number,
  cursorOf: (last: Row) => Cursor,
): { items: Row[]; nextCursor: Cursor | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last === undefined ? null : cursorOf(last) };
}
