import { installIfStale } from './support/install.js';
import { buildIfStale } from './support/webBuild.js';

installIfStale();
await buildIfStale();

// In this process, so that a signal to stop reaches the server itself.
process.argv.splice(2, 0, 'serve');
await import('../server/cli.js');
