import { parentPort, workerData } from 'node:worker_threads';
import { Unreadable } from './Unreadable.js';

// Each thread loads only what its job needs.
const MODULES = {
  readFile: () => import('./readFile.js'),
  planFile: () => import('./planFile.js'),
  allProblems: () => import('./planFile.js'),
  problemWorkbook: () => import('./writeFile.js'),
};

const { job, input, options } = workerData;
try {
  const run = (await MODULES[job]())[job];
  // A buffer arrives as a plain array of bytes.
  const given = ArrayBuffer.isView(input)
    ? Buffer.from(input.buffer, input.byteOffset, input.length)
    : input;
  parentPort.postMessage({ result: await run(given, options) });
} catch (error) {
  if (!(error instanceof Unreadable)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, details: error.details } });
}
