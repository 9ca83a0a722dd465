import { readFileSync } from 'node:fs';

export const IMPORT_PATH = '/api/admin/premises/import';

export const samplePath = (name) => new URL(`../imports/samples/${name}`, import.meta.url);
export const sample = (name) => readFileSync(samplePath(name));

export const sendFile = (g, file, query = {}, path = IMPORT_PATH) =>
  g.lead.post(`${path}?${new URLSearchParams(query)}`, Buffer.from(file), {
    'content-type': 'application/octet-stream',
  });

/** The counts of an import that are not 0, with any problems as "row column". */
export async function imported(g, file, query) {
  const { status, body } = await sendFile(g, file, query);
  if (status !== 200) throw new Error(`The import answered ${status}: ${body.message}`);
  const counted = ['created', 'updated', 'unchanged', 'closed', 'skipped'].filter(
    (key) => body[key],
  );
  const problems = body.problems.map(({ row, column }) => `${row} ${column}`);
  return {
    ...Object.fromEntries(counted.map((key) => [key, body[key]])),
    ...(problems.length > 0 && { problems }),
  };
}

export const listed = async (g, query = {}) =>
  (await g.officer.get(`/api/premises?${new URLSearchParams(query)}`)).body.items;

export const named = async (g, name, query) =>
  (await listed(g, query)).find((premises) => premises.name === name);
