import { readFile } from 'node:fs/promises';

export const textsIn = async (language, folder = '.') =>
  JSON.parse(await readFile(new URL(`${folder}/${language}.json`, import.meta.url)));
