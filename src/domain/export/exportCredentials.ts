import Papa from 'papaparse';
import type { Credential } from '../credential/credential';
import { isOutOfDateInBrowser } from '../credential/passwords';
import { getPrimaryLogin } from '../credential/savedLogins';
import { containsFormula } from './spreadsheetFormula';

/** Safari's columns, which include those that Chrome needs. */
const HEADER = 'Title,URL,Username,Password,Notes,OTPAuth';
const LINE_ENDING = '\r\n';

interface CredentialExport {
  csvText: string;
  exportedCredentials: Credential[];
  /** Not in `csvText`, because a spreadsheet would run their name, URL, username or password as a formula. */
  omittedCredentials: Credential[];
}

/**
 * Builds a CSV file of the credentials whose password is not yet saved in the browser. Values are exact:
 * escaping a formula would change the password that the browser imports, so such a row is omitted.
 * A note that contains a formula is written as empty instead; it stays in the app.
 */
export function exportCredentials(credentials: readonly Credential[]): CredentialExport {
  const exportedCredentials: Credential[] = [];
  const omittedCredentials: Credential[] = [];
  for (const credential of credentials) {
    if (!isOutOfDateInBrowser(credential)) continue;
    if (buildRow(credential).some(containsFormula)) omittedCredentials.push(credential);
    else exportedCredentials.push(credential);
  }
  const rowsText = Papa.unparse(exportedCredentials.map(buildRow), { quotes: true, newline: LINE_ENDING });
  return { csvText: HEADER + LINE_ENDING + rowsText, exportedCredentials, omittedCredentials };
}

function buildRow(credential: Credential): string[] {
  const { name, url, username, note } = getPrimaryLogin(credential);
  return [name, url, username, credential.password, containsFormula(note) ? '' : note, ''];
}
