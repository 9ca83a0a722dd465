import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { foldKey } from '../../rules/text.js';

// Nothing that is mistaken for something else on paper or over the phone: no 0, o, 1, i or l.
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';
const RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'];
const SHORT_PATTERN_REPEATED = /^(.{0,4})\1*$/su;

export const readableCode = (length) =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');

// The library's defaults are argon2id with the cost that OWASP recommends.
export const hashPassword = (password) => hash(password);

export async function newTemporaryPassword() {
  const temporaryPassword = [4, 4, 4].map(readableCode).join('-');
  return { temporaryPassword, passwordHash: await hashPassword(temporaryPassword) };
}

/** With no hash it takes just as long, so that timing does not tell which IDs exist. */
export const passwordMatches = (passwordHash, password) =>
  passwordHash ? verify(passwordHash, password) : hashPassword(password).then(() => false);

async function isCommon(password) {
  const text = foldKey(password);
  const backwards = [...text].reverse().join('');
  if (SHORT_PATTERN_REPEATED.test(text)) return true;
  if (RUNS.some((run) => run.includes(text) || run.includes(backwards))) return true;
  // Loaded on first use: the list is large, and passwords change seldom.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return dictionary['passwords-common'].includes(text);
}

export async function newPasswordProblem({ loginId, currentPassword, newPassword }) {
  if (newPassword === currentPassword) return 'passwordUnchanged';
  if (foldKey(newPassword) === loginId) return 'passwordHoldsId';
  return (await isCommon(newPassword)) ? 'passwordTooCommon' : null;
}
