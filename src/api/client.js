import serverAddress from '../platform/serverAddress';
import sessionVault from '../platform/sessionVault';
import createClient from './createClient';

export const api = createClient({
  baseUrl: serverAddress,
  fetch: (...request) => globalThis.fetch(...request),
  vault: sessionVault,
});

export const { serverNow } = api;
