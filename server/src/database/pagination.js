/** Runs the ordered `query` and returns `{ rows, nextCursor }`, which is null on the last page. */
export async function fetchPage(query, pageSize, getCursor) {
  const fetchedRows = await query.limit(pageSize + 1);
  const rows = fetchedRows.slice(0, pageSize);
  return { rows, nextCursor: fetchedRows.length > pageSize ? getCursor(rows.at(-1)) : null };
}
