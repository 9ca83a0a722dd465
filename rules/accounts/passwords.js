import { countCharacters, foldPassword } from '../text.js';

export const PASSWORD_MIN = 10;
const PASSWORD_MAX = 256;

export function passwordLengthProblem(password) {
  const length = countCharacters(foldPassword(password));
  if (length < PASSWORD_MIN) return 'passwordTooShort';
  return length > PASSWORD_MAX ? 'passwordTooLong' : null;
}
