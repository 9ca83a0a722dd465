/** Calls the API in this process with the token that `tokenFor` gives, and throws on any refusal. */
export function callerOf(app, tokenFor = () => null) {
  const call = (method, headers) => async (url, body) => {
    const accessToken = await tokenFor();
    const signedIn = accessToken && { authorization: `Bearer ${accessToken}` };
    const reply = await app.inject({ method, url, body, headers: { ...signedIn, ...headers } });
    if (reply.statusCode >= 400) throw new Error(`${method} ${url}: ${reply.body}`);
    return reply.json();
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    upload: call('PUT', { 'content-type': 'image/jpeg' }),
    postCsv: call('POST', { 'content-type': 'text/csv' }),
  };
}
