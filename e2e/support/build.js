import { run } from '../../scripts/support/run.js';

export default () => run(process.execPath, ['scripts/build.js', '--quick']);
