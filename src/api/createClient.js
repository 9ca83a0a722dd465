import ApiError from './ApiError.js';
import createTransport from './createTransport.js';
import { resendIfLost } from './sendOrFindOut.js';

const PHOTO_TIMEOUT_MS = 120_000;
const CLOCK_TOLERANCE_MS = 2000;
const NAMED_ENDINGS = ['disabled', 'passwordExpired', 'restored'];

function memoryVault() {
  let stored = null;
  return {
    read: async () => stored,
    write: async (record) => {
      stored = record;
    },
  };
}

/**
 * One device's connection to the server. The vault keeps `{user, refreshToken, restoreId,
 * clockOffset, heardAt}` between launches; after signing out it keeps `{unrevoked}` until the
 * server is told.
 */
export default function createClient(options) {
  const { baseUrl, fetch, vault = memoryVault(), now = Date.now, deviceId } = options;
  const { useCookie } = vault;
  const listeners = new Set();
  let session = null;
  let clockOffset = 0;
  let heardAt = 0;
  let renewal = null;
  let passwordChange = null;
  let revocation = Promise.resolve();

  const origin = () => baseUrl || globalThis.location.origin;
  const remember = () => vault.write({ ...session, clockOffset, heardAt });
  const announce = (reason) => listeners.forEach((tell) => tell(session?.user ?? null, reason));

  const exchange = createTransport({
    baseUrl,
    fetch,
    now,
    onServerTime(serverTime, sentAt) {
      const previous = clockOffset;
      heardAt = serverTime;
      // The server read its clock at some moment of the call, so a slow reply sets nothing back.
      clockOffset = Math.max(serverTime - now(), Math.min(previous, serverTime - sentAt));
      if (session && Math.abs(clockOffset - previous) > CLOCK_TOLERANCE_MS) remember();
    },
    onRestoreId(restoreId) {
      if (!session || (session.restoreId ?? null) === restoreId) return;
      session.restoreId = restoreId;
      remember();
      announce();
    },
  });

  async function begin({ user, accessToken, refreshToken, lastRestore }) {
    if (!user || !accessToken) throw new ApiError('badReply');
    session = { user, accessToken, refreshToken, restoreId: lastRestore?.id };
    await remember();
    announce();
    return user;
  }

  function forget(reason) {
    session = null;
    announce(reason);
  }

  async function revoke(unrevoked) {
    try {
      await exchange('POST', '/auth/logout', { json: unrevoked });
    } catch (error) {
      // Still noted in the vault, so the next launch tries again.
      if (error.transient) return;
    }
    if (!(await vault.read())?.user) await vault.write(null);
  }

  async function renew() {
    const started = session;
    const reply = await exchange('POST', '/auth/refresh', {
      json: { refreshToken: started.refreshToken, deviceId: await deviceId?.() },
    }).catch(async (error) => {
      if (error.kind !== 'refused' || error.status !== 401) throw error;
      // Our own change of password ends this sign-in, and brings the next.
      await Promise.allSettled([passwordChange]);
      if (session !== started) return;
      forget(NAMED_ENDINGS.includes(error.code) ? error.code : 'ended');
      await vault.write(null);
    });
    if (session !== started) return;
    // Tabs share one cookie, and someone else may have signed in through another.
    if (reply.user && reply.user.id !== started.user.id) forget('ended');
    else await begin(reply);
  }

  function renewOnce() {
    renewal ??= renew().finally(() => {
      renewal = null;
    });
    return renewal;
  }

  async function tokenFor(userId, rejectedToken) {
    const isTheirs = () => session !== null && session.user.id === userId;
    if (isTheirs() && (!session.accessToken || session.accessToken === rejectedToken)) {
      await renewOnce();
    }
    if (!isTheirs()) throw new ApiError('signedOut');
    return session.accessToken;
  }

  async function call(method, path, { asUser = session?.user.id, ...options } = {}) {
    const token = await tokenFor(asUser);
    try {
      return await exchange(method, path, { ...options, token });
    } catch (error) {
      if (error.kind !== 'refused' || error.status !== 401) throw error;
      return exchange(method, path, { ...options, token: await tokenFor(asUser, token) });
    }
  }

  const withBody = (method) => (path, json, options) => call(method, path, { ...options, json });

  // After a restart, too, no work may be dated before a submission that has arrived.
  async function post(path, json, options) {
    const reply = await call('POST', path, { ...options, json });
    const storedUser = (await vault.read())?.user;
    // Another tab may have signed out meanwhile.
    if (session && storedUser?.id === session.user.id) await remember();
    return reply;
  }

  return {
    baseUrl,
    get: (path, options) => call('GET', path, options),
    getPublic: (path) => exchange('GET', path),
    delete: (path, options) => call('DELETE', path, options),
    post,
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    upload: (path, bytes, { method = 'PUT', ...options } = {}) =>
      call(method, path, { timeout: PHOTO_TIMEOUT_MS, ...options, bytes }),
    download: (path, options) =>
      call('GET', path, { timeout: PHOTO_TIMEOUT_MS, wants: 'image/', ...options }),
    origin,
    socketUrl: (path) => `${origin()}${path}`.replace(/^http/, 'ws'),

    // A clock that is set back offline must not date new work before the server's last reply.
    serverNow: () => Math.max(now() + clockOffset, heardAt),
    user: () => session?.user ?? null,
    /** Names the server's last restore from a backup, as of its latest reply. */
    restoreId: () => session?.restoreId ?? null,
    accessToken: ({ renew: wantsNew } = {}) =>
      tokenFor(session?.user.id, wantsNew ? session?.accessToken : undefined),

    /** Calls back with the user after each sign-in or refresh, or with null and a reason. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Takes up the sign-in that the vault holds. Needs no connection. */
    async resume() {
      const record = (await vault.read()) ?? {};
      const {
        clockOffset: storedOffset,
        heardAt: storedHeardAt = 0,
        unrevoked,
        ...stored
      } = record;
      heardAt = Math.max(heardAt, storedHeardAt);
      clockOffset = storedOffset ?? clockOffset;
      if (unrevoked) revocation = revoke(unrevoked);
      session = stored.user ? stored : null;
      announce();
    },

    async signIn(loginId, password) {
      // A sign-out that arrived later would end the new sign-in.
      await revocation;
      const json = { loginId, password, useCookie, deviceId: await deviceId?.() };
      return begin(await exchange('POST', '/auth/login', { json }));
    },

    async changePassword(currentPassword, newPassword) {
      const token = await tokenFor(session?.user.id, session?.accessToken);
      const json = { currentPassword, newPassword, useCookie, deviceId: await deviceId?.() };
      const send = () => exchange('POST', '/auth/password', { json, token });
      passwordChange = resendIfLost(send).then(begin);
      return passwordChange;
    },

    async signOut() {
      const unrevoked = { refreshToken: session?.refreshToken };
      session = null;
      await vault.write({ unrevoked });
      revocation = revoke(unrevoked);
      announce();
      await revocation;
    },
  };
}
