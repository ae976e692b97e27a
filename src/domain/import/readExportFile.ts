import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { findHeader, startsWithDataRow } from './exportHeader';
import { type ReadResult, refuseFile } from './importError';
import { findSizeError } from './importLimits';
import { parseExportText } from './parseExportText';
import { isZip, readCsvMembers } from './zipMembers';

/** Reads a CSV export, or a ZIP that contains one. Any other content is refused; it never throws. */
export function readExportFile(bytes: Uint8Array): ReadResult {
  const fileType = isZip(bytes) ? 'zip' : 'csv';
  const sizeError = findSizeError(fileType, bytes.length);
  if (sizeError) return refuseFile(sizeError);
  return fileType === 'zip' ? readZip(bytes) : readCsv(bytes);
}

function readCsv(bytes: Uint8Array): ReadResult {
  const text = legacyHookDecode(bytes);
  const header = findHeader(text);
  if (header) return parseExportText(text, header);
  if (text.trim() === '') return refuseFile({ kind: 'emptyFile' });
  return refuseFile({ kind: startsWithDataRow(text) ? 'missingHeader' : 'unrecognisedFormat' });
}

/** Member names are localized, so the export is the member with a known header. */
function readZip(bytes: Uint8Array): ReadResult {
  const contents = readCsvMembers(bytes);
  if (contents.kind !== 'members') return refuseFile({ kind: contents.kind });

  const [exportMember, ...otherExportMembers] = contents.csvMembers.flatMap((memberBytes) => {
    const text = legacyHookDecode(memberBytes);
    const header = findHeader(text);
    return header ? [{ text, header }] : [];
  });
  if (!exportMember) return refuseFile({ kind: 'noExportInZip' });
  if (otherExportMembers.length > 0) return refuseFile({ kind: 'severalExportsInZip' });
  return parseExportText(exportMember.text, exportMember.header);
}
