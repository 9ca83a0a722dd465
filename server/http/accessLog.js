import { createStream } from 'rotating-file-stream';

const ROTATION = { interval: '1d', size: '20M', maxFiles: 30, compress: 'gzip', mode: 0o600 };
const UNWRITTEN_BYTES_LIMIT = 1024 * 1024;
const PATH_LIMIT = 200;
const REOPEN_MS = 60_000;

/** A line of JSON for each request. It has no query string, which may hold a search term. */
export function logAccess(app, folder) {
  let stream;
  let failedAt = -Infinity;

  // Processes that share the folder have different ports. Requests go on while the disk is full.
  function open() {
    const name = `access-${app.server.address().port}.log`;
    return createStream(name, { ...ROTATION, path: folder }).on('error', (error) => {
      app.log.warn(`The access log cannot be written: ${error.message}`);
      [stream, failedAt] = [undefined, Date.now()];
    });
  }

  app.addHook('onResponse', async ({ ip, user, method, url }, reply) => {
    if (Date.now() - failedAt < REOPEN_MS) return;
    stream ??= open();
    if (stream.writableLength > UNWRITTEN_BYTES_LIMIT) return;
    const entry = {
      at: new Date().toISOString(),
      address: ip,
      userId: user?.id,
      method,
      path: url.split(/[?#]/, 1)[0].slice(0, PATH_LIMIT),
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    stream.write(`${JSON.stringify(entry)}\n`);
  });

  app.addHook('onClose', async () => stream && new Promise((resolve) => stream.end(resolve)));
}
