import { buildIfStale } from './support/webBuild.js';

await buildIfStale({ quick: process.argv.includes('--quick') });
