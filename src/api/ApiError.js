const RETRY_STATUSES = [408, 429];

/**
 * Why a call failed. `kind` is one of:
 * - `offline` or `timeout`: no answer came
 * - `badReply`: something other than our server answered, such as a Wi-Fi portal
 * - `refused`: our server said no; see `status`, `code` and `fields`
 * - `unconfirmed`: a change got no answer, and asking after it failed too
 * - `signedOut`: the call's user is no longer signed in here
 */
export default class ApiError extends Error {
  constructor(kind, { status, body, cause } = {}) {
    super(body?.message ?? kind, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.body = body;
    this.code = body?.error;
    this.fields = body?.fields;
  }

  /** Whether the same call may succeed later. */
  get transient() {
    return this.kind !== 'refused' || this.status >= 500 || RETRY_STATUSES.includes(this.status);
  }
}
