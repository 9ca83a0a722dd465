const MESSAGE_PROBLEM_LIMIT = 5;

/** A refusal, sent as `{error, message, ...extra}`. */
export class ApiError extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

const inWords = (code) => code.replace(/(?<=[a-z])[A-Z]|(?<=A)[A-Z]/g, ' $&').toLowerCase();

function describe(fields) {
  const problems = Object.entries(fields).map(([path, code]) => `${path}: ${inWords(code)}`);
  const more = problems.length - MESSAGE_PROBLEM_LIMIT;
  return problems.slice(0, MESSAGE_PROBLEM_LIMIT).join('; ') + (more > 0 ? `; ${more} more` : '');
}

/** `fields` maps paths to problem codes, which the default message spells out. */
export const badInput = (fields, message = describe(fields)) =>
  new ApiError(400, 'badInput', message, { fields });

export const notSignedIn = (code, message) => new ApiError(401, code, message);

export const forbidden = (message, code = 'forbidden') => new ApiError(403, code, message);

/** Someone else's record gets the same reply as one that does not exist. */
export const notFound = (what) => new ApiError(404, 'notFound', `No such ${what}.`);

export const diskFull = () =>
  new ApiError(
    503,
    'diskFull',
    "The server's disk is full: it can be read, but stores nothing new.",
  );

export const conflict = (code, message, extra) => new ApiError(409, code, message, extra);

export const notForConsultants = () => forbidden('A consultant cannot do this.');
