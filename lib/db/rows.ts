/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, got 0');
  return row;
}
