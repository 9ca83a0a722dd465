import deviceId from '../platform/deviceId';
import serverAddress from '../platform/serverAddress';
import sessionVault from '../platform/sessionVault';
import createClient from './createClient';

export const api = createClient({
  baseUrl: serverAddress,
  fetch: (...request) => globalThis.fetch(...request),
  vault: sessionVault,
  deviceId,
});

export const { serverNow } = api;
