import { z } from 'zod';
import { recordId } from '../../rules/fields.js';
import { badInput } from './errors.js';

const PROBLEM_LIMIT = 100;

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

/** Fastify's JSON parser, but a call that needs no body may name the type and send none. */
export function acceptJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}
