import { installIfStale } from './support/install.js';
import { buildIfStale } from './support/webBuild.js';

installIfStale();
await buildIfStale({ quick: process.argv.includes('--quick') });
