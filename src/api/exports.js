import { EXPORT_TYPES } from '../../rules/exports/formats.js';
import ApiError from './ApiError.js';
import path from './path.js';

export const exportSize = (name, filters) => ({
  queryKey: ['exports', 'size', name, filters],
  path: path`/api/exports/${name}/size`,
  params: filters,
});

export const exportProgress = (receipt) => ({
  queryKey: ['exports', 'progress', receipt],
  path: '/api/exports/progress',
  params: { receipt },
});

/**
 * Hands an export's bytes to `write` as they come, and throws unless all of them came. The server
 * sends the `receipt` after the last, since a cut download can end just as a whole one does.
 */
export async function receiveExport(api, { name, format, params, receipt, signal }, write) {
  let heldBack = new Uint8Array(0);
  function onChunk(chunk) {
    const bytes = new Uint8Array(heldBack.length + chunk.length);
    bytes.set(heldBack);
    bytes.set(chunk, heldBack.length);
    heldBack = bytes.slice(-receipt.length);
    write(bytes.subarray(0, bytes.length - heldBack.length));
  }
  await api.download(path`/api/exports/${name}.${format}`, {
    params: { ...params, receipt },
    wants: EXPORT_TYPES[format],
    signal,
    onChunk,
  });
  if (String.fromCharCode(...heldBack) !== receipt) throw new ApiError('offline');
}
