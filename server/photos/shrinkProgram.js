// Shrinks the picture on standard input. See `shrinkApart` in encode.js.
import { buffer } from 'node:stream/consumers';
import { shrink } from './shrink.js';

try {
  process.stdout.write(await shrink(await buffer(process.stdin), Number(process.argv[2])));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
