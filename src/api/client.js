import serverAddress from '../utils/serverAddress';
import sessionVault from '../utils/sessionVault';
import createClient from './createClient';

export const api = createClient({
  baseUrl: serverAddress,
  fetch: (...request) => globalThis.fetch(...request),
  vault: sessionVault,
});

export const { serverNow } = api;
