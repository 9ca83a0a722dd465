import ApiError from './ApiError.js';

const TIMEOUT_MS = 15_000;

function queryString(params = {}) {
  const pairs = Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => [name, String(value)]);
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

// On Android, Expo's fetch gives the part of a body that came before the connection broke.
async function readWhole(response) {
  const { headers } = response;
  const bytes = await response.arrayBuffer();
  const promised = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  if (bytes.byteLength < promised) throw new ApiError('offline');
  return bytes;
}

async function readInChunks(response, onChunk) {
  const reader = response.body.getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) onChunk(next.value);
}

/**
 * A call that `wants` a file names the start of its content type. With `onChunk` it gets the bytes
 * as they come, and must itself find out whether all did.
 */
async function readReply(response, wants, onChunk) {
  const { ok, status, headers } = response;
  const contentType = headers.get('content-type') ?? '';
  if (ok && wants && contentType.startsWith(wants)) {
    if (onChunk) return readInChunks(response, onChunk);
    return { bytes: await readWhole(response), contentType };
  }
  if (status === 204 && headers.has('x-server-time')) return null;
  if (!contentType.startsWith('application/json')) throw new ApiError('badReply', { status });
  const body = await response.json();
  if (ok && !wants) return body;
  const ours = typeof body?.error === 'string' && headers.has('x-server-time');
  throw new ApiError(ours ? 'refused' : 'badReply', { status, body });
}

/** One HTTP exchange, which gives our server's reply or throws an ApiError. */
export default function createTransport({ baseUrl, fetch, now, onServerTime, onRestoreId }) {
  return async function exchange(method, path, options = {}) {
    const { params, json, bytes, contentType, token, signal, wants } = options;
    const controller = new AbortController();
    const abort = () => controller.abort();
    const startTimer = () => setTimeout(abort, options.timeout ?? TIMEOUT_MS);
    let timer = startTimer();
    // A long download times out only when it stalls.
    function onChunk(chunk) {
      clearTimeout(timer);
      timer = startTimer();
      options.onChunk(chunk);
    }
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    const bodyType = json === undefined ? contentType : 'application/json';
    const sentAt = now();
    try {
      const response = await fetch(`${baseUrl}${path}${queryString(params)}`, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(bodyType && { 'content-type': bodyType }),
        },
        body: json === undefined ? bytes : JSON.stringify(json),
        signal: controller.signal,
      });
      const serverTime = Number(response.headers.get('x-server-time'));
      // An image may come from the browser's cache, with the time of its first visit.
      if (serverTime > 0 && !wants) onServerTime(serverTime, sentAt);
      if (serverTime > 0) onRestoreId(response.headers.get('x-restore-id'));
      return await readReply(response, wants, options.onChunk && onChunk);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      if (cause?.name === 'SyntaxError') throw new ApiError('badReply', { cause });
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline', { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };
}
