import { installIfStale } from './support/install.js';
import { buildIfStale } from './support/webBuild.js';

installIfStale();
await buildIfStale();

// Only now are the server's dependencies sure to be there.
const { serveDemo } = await import('./demo/serveDemo.js');
await serveDemo().catch((error) => {
  console.error(
    error.code === 'EADDRINUSE' ? 'The port is in use. Set PORT to another.' : error.message,
  );
  process.exit(1);
});
