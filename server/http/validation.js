import { z } from 'zod';
import { recordId } from '../../rules/fields.js';
import { ApiError, badInput } from './errors.js';

const PROBLEM_LIMIT = 100;
const JSON_VALUE_LIMIT = 50_000;

export const idParams = z.object({ id: recordId });

// For the checks that name no problem code of their own.
const fallbackCode = (issue) => (issue.input == null ? 'required' : 'invalid');

/** The parsed input, or a 400 that names the first problem of each field. */
export function parseInput(schema, input, part = 'body') {
  const { data, error } = schema.safeParse(input, { error: fallbackCode });
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, PROBLEM_LIMIT)) {
    fields[path.join('.') || part] ??= message;
  }
  throw badInput(fields);
}

export const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return { value: parseInput(schema, input, httpPart) };
    } catch (error) {
      return { error };
    }
  };

// A megabyte of `{},` takes a hundred once it is parsed and checked.
function hasTooManyValues(json) {
  let [values, inText] = [0, false];
  for (let at = 0; at < json.length && values <= JSON_VALUE_LIMIT; at += 1) {
    if (json[at] === '\\') at += 1;
    else if (json[at] === '"') inText = !inText;
    else if (!inText && ',[{'.includes(json[at])) values += 1;
  }
  return values > JSON_VALUE_LIMIT;
}

/** Fastify's JSON parser, but a call that needs no body may name the type and send none. */
export function acceptJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null, undefined);
    if (text.length > JSON_VALUE_LIMIT && hasTooManyValues(text)) {
      return done(new ApiError(413, 'bodyTooLarge', 'The body holds too many values.'));
    }
    request.storedBytes = Buffer.byteLength(text);
    return parse(request, text, done);
  });
}
