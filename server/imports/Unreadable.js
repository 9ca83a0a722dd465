/** Why a whole file is refused. The `code` is worded in rules/imports/problems.js. */
export class Unreadable extends Error {
  constructor(code, details = {}) {
    super(code);
    Object.assign(this, { code, details });
  }
}
