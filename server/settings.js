import { chmodSync, mkdirSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const DATABASE_FILE = 'food-hygiene.db';
const BACKUPS = 'backups';
const LOGS = 'logs';

const WRONG_PORT = 'must be a whole number from 0 to 65535';
const WRONG_PROXY = 'must list the addresses or ranges of your proxies, such as 127.0.0.1';

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, WRONG_PORT)
    .transform(Number)
    .refine((port) => port <= 65_535, WRONG_PORT)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be unset for SQLite')
    .optional(),
  DATA_DIR: z.string().default(envPaths('food-hygiene', { suffix: '' }).data),
  BACKUP_DIR: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine((list) => list.every((entry) => proxyAddress.safeParse(entry).success), WRONG_PROXY)
    .optional(),
  SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'must be a URL' }).optional(),
});

export function readSettings(environment = process.env) {
  const given = Object.keys(environmentSchema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  const dataDir = resolve(data.DATA_DIR);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir,
    database: { url: data.DATABASE_URL, file: join(dataDir, DATABASE_FILE) },
    // PostgreSQL may have many servers, on other machines, so there one of them must be asked to.
    backupDir:
      data.DATABASE_URL && !data.BACKUP_DIR
        ? undefined
        : resolve(data.BACKUP_DIR ?? join(dataDir, BACKUPS)),
    logDir: join(dataDir, LOGS),
    trustProxy: data.TRUST_PROXY,
    sentryDsn: data.SENTRY_DSN,
  };
}

/** Makes the folder its owner's alone, unless it also holds things that are not ours. */
export function prepareDataDir(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const isOurs = readdirSync(dataDir).every(
    (name) => name.startsWith(DATABASE_FILE) || [BACKUPS, LOGS].includes(name),
  );
  if (isOurs) chmodSync(dataDir, 0o700);
}
