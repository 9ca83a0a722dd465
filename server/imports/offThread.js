import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { importText } from '../../rules/imports/problems.js';
import { ApiError } from '../http/errors.js';

const WORKER = new URL('worker.js', import.meta.url);

// A file that needs more ends its own thread, and not the server.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16 };

const TOO_LARGE = ['tooManyRows', 'workbookTooLarge', 'tooMuchToRead'];

function refuse({ code, details = {} }, language) {
  const status = TOO_LARGE.includes(code) ? 413 : 400;
  throw new ApiError(status, code, importText(code, language, details), details);
}

/** Runs one of planFile.js's jobs on a file, in a thread whose memory is freed when it ends. */
export async function offThread(job, bytes, options) {
  const workerData = { job, bytes, options };
  const worker = new Worker(WORKER, { workerData, resourceLimits: RESOURCE_LIMITS, execArgv: [] });
  try {
    const [{ result, refusal }] = await once(worker, 'message');
    return refusal ? refuse(refusal, options.language) : result;
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return refuse({ code: 'tooMuchToRead' }, options.language);
  } finally {
    await worker.terminate();
  }
}
