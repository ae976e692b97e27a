/** Returns the first non-empty cell at `indexes`, or ''. */
export function readField(cells: readonly string[], indexes: readonly number[]): string {
  for (const index of indexes) {
    const cell = cells[index];
    if (cell) return cell;
  }
  return '';
}
