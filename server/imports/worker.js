import { parentPort, workerData } from 'node:worker_threads';
import { planFile, problemRows } from './planFile.js';
import { Unreadable } from './Unreadable.js';

const { job, bytes, options } = workerData;
try {
  const run = { planFile, problemRows }[job];
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  parentPort.postMessage({ result: await run(buffer, options) });
} catch (error) {
  if (!(error instanceof Unreadable)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, details: error.details } });
}
