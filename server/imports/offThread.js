import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { importText } from '../../rules/imports/problems.js';
import { ApiError } from '../http/errors.js';

const WORKER = new URL('worker.js', import.meta.url);

// A file that needs more ends its own thread, and not the server.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 144, maxYoungGenerationSizeMb: 12 };

const TOO_LARGE = ['tooManyRows', 'workbookTooLarge', 'tooMuchToRead'];

function refuse({ code, details = {} }, language) {
  const status = TOO_LARGE.includes(code) ? 413 : 400;
  throw new ApiError(status, code, importText(code, language, details), details);
}

// A small buffer shares its memory with others, which must stay.
const ownsItsMemory = (input) =>
  Buffer.isBuffer(input) &&
  input.length > Buffer.poolSize &&
  input.length === input.buffer.byteLength;

/**
 * Runs one of worker.js's jobs, in a thread whose memory is freed when it ends. An `input` that is
 * a large buffer moves there, and is left empty here.
 */
export async function offThread(job, input, options) {
  const worker = new Worker(WORKER, {
    workerData: { job, input, options },
    transferList: ownsItsMemory(input) ? [input.buffer] : [],
    resourceLimits: RESOURCE_LIMITS,
    execArgv: [],
  });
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
