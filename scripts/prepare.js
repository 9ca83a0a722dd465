// npm runs this before it packs, when it installs from a git URL, and after a plain install in the
// checkout. Only the first two need the web build.
import { spawnSync } from 'node:child_process';
import { sep } from 'node:path';

const { npm_command: command, INIT_CWD: startedIn } = process.env;
const startedInCheckout = `${startedIn}${sep}`.startsWith(`${process.cwd()}${sep}`);

// npm links the global package to its temporary clone and then deletes that, leaving no command.
if (process.env.npm_config_global === 'true' && /git-clone\w+$/.test(process.cwd())) {
  console.error(
    'npm cannot install this globally from git. Run `npm pack URL`, then install that.',
  );
  process.exit(1);
}

if (command === 'pack' || command === 'publish' || !startedInCheckout) {
  // The build may run npm itself, which would inherit the flags of the npm that called this.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  // Its output goes to stderr, since `npm pack` names the tarball on stdout.
  const { status } = spawnSync(process.execPath, ['scripts/build.js'], { env, stdio: [0, 2, 2] });
  process.exitCode = status ?? 1;
}
