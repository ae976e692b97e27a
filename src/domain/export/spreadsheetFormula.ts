/**
 * A spreadsheet that splits on semicolons or tabs does not see the quotes of a comma-separated file as
 * field quotes, so each of these characters, and each line break, starts a cell inside a value.
 */
const CELL_BOUNDARY_PATTERN = /[;\t\r\n]/;
/** Spreadsheets can discard leading whitespace and quotes, and some accept the full-width operators. */
const FORMULA_PATTERN = /^[\s"]*[=+\-@＝＋－＠]/;
const PHONE_NUMBER_PATTERN = /^\+[\d ().-]*\d$/;
const HANDLE_PATTERN = /^@[\w.-]*\w$/;

/** True when a spreadsheet could run `value`, or a part of it, as a formula. */
export function containsFormula(value: string): boolean {
  return value.split(CELL_BOUNDARY_PATTERN).some(isFormula);
}

function isFormula(cell: string): boolean {
  const trimmedCell = cell.trim();
  return (
    FORMULA_PATTERN.test(cell) && !PHONE_NUMBER_PATTERN.test(trimmedCell) && !HANDLE_PATTERN.test(trimmedCell)
  );
}
