import assert from 'node:assert/strict';
import Papa from 'papaparse';
import readSheets from 'read-excel-file/node';

export async function exported(actor, file, query = {}) {
  const { status, body } = await actor.get(`/api/exports/${file}?${new URLSearchParams(query)}`);
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

const byHeader = ([headers, ...rows]) =>
  rows.map((cells) => Object.fromEntries(headers.map((header, at) => [header, cells[at]])));

export const csvRows = (bytes) =>
  byHeader(Papa.parse(bytes.toString(), { skipEmptyLines: true }).data);

export const workbookRows = async (bytes) => byHeader((await readSheets(bytes))[0].data);

/** An export's rows, each an object by header. */
export async function exportedRows(actor, file, query) {
  const bytes = await exported(actor, file, query);
  return file.endsWith('.csv') ? csvRows(bytes) : workbookRows(bytes);
}
