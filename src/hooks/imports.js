import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import * as imports from '../api/imports';
import { useAdminChange } from './admin';
import { queryOf, UNKEPT } from './queries';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const PROGRESS_POLL_MS = 400;

// The largest file, over an office's slow line, behind another import.
const IMPORT_TIMEOUT_MS = 300_000;

const send = (path, file, params, options) =>
  api.upload(path, file.bytes, {
    method: 'POST',
    contentType: 'application/octet-stream',
    timeout: IMPORT_TIMEOUT_MS,
    params,
    ...options,
  });

/** What importing `file`, which is `{id, bytes}`, would do with these choices. */
export function useImportPreview(file, choices) {
  const params = { ...imports.importParams(choices), dryRun: true };
  return useQuery({
    queryKey: imports.previewKey(file.id, params),
    queryFn: ({ signal }) => send(imports.IMPORT_PATH, file, params, { signal }),
    // What the lead agrees to must not change while they read it.
    staleTime: Infinity,
    ...UNKEPT,
  });
}

export const useImport = () =>
  useAdminChange(
    ({ file, choices }) => send(imports.IMPORT_PATH, file, imports.importParams(choices)),
    'premises',
    'appointments',
  );

/** `{done, total}` of the import that is being stored. The total is 0 while its file is read. */
export const useImportProgress = () =>
  useQuery({ ...queryOf(imports.importProgress), refetchInterval: PROGRESS_POLL_MS, ...UNKEPT })
    .data;

const workbook = (name, { bytes }) => ({ name: `${name}.xlsx`, type: XLSX, bytes });

export const fetchBlankWorkbook = async (name, params) =>
  workbook(name, await api.download(imports.BLANK_WORKBOOK_PATH, { params, wants: XLSX }));

export async function fetchProblemRows(name, file, choices) {
  const params = imports.importParams(choices);
  return workbook(name, await send(imports.PROBLEM_ROWS_PATH, file, params, { wants: XLSX }));
}
