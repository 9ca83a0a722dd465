// CommonJS, so that Jest can load it as well.

/** An account with `get`, `post`, `put`, `patch` and `delete`, each giving `{status, body, headers}`. */
function asActor(account, send) {
  const call = (method) => (url, body, headers) =>
    send({ method, url, body, headers, accessToken: account.accessToken });
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return { ...account, ...Object.fromEntries(methods.map((name) => [name, call(name)])) };
}

module.exports = { asActor };
