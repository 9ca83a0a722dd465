import { buildApp } from '../../server/app.js';
import { openDatabase } from '../../server/db/open.js';
import { readSettings } from '../../server/settings.js';
import { seedBackdrop } from './backdrop/seedBackdrop.js';
import { seedDemo } from './seedDemo.js';

function describe({ name, lead, officer, consultant, premises: { noodles, grill, cafe } }) {
  const accounts = [
    [lead, 'lead officer'],
    [officer, 'officer'],
    [consultant, 'consultant'],
    [noodles.loginId, `operator of ${noodles.name}, with a full history`],
    [grill.loginId, `operator of ${grill.name}, which failed its follow-up`],
    [cafe.loginId, `operator of ${cafe.name}, with no assessments yet`],
  ];
  return [name, ...accounts.map(([loginId, who]) => `  ${loginId.padEnd(16)}${who}`)].join('\n');
}

/** Serves the sample data from memory, on loopback. Of the settings it takes only PORT. */
export async function serveDemo({ premisesCount } = {}) {
  const { port } = readSettings({ PORT: process.env.PORT });
  const app = await buildApp({ db: await openDatabase({ file: ':memory:' }) });
  console.log('Living through a year in two sample districts…');
  const { password, governments } = await seedDemo(app);
  await seedBackdrop(app, governments, premisesCount);
  const url = await app.listen({ host: '127.0.0.1', port });
  const paragraphs = [
    ...Object.values(governments).map(describe),
    `Password for all: ${password}\nNothing is kept after you stop the demo.\nListening on ${url}`,
  ];
  console.log(`\n${paragraphs.join('\n\n')}`);
}
