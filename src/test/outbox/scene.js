import { after, before } from 'node:test';
import { completeAnswers } from '../../../rules/test/support/completeAnswers.js';
import { restorePoint } from '../../../server/test/support/restorePoint.js';
import { openServer } from '../../../server/test/support/server.js';
import { createDevice } from './device.js';

/** Runs one server for a test file. The function it returns sets up a government for one test. */
export default function scenes() {
  let server;
  before(async () => {
    server = await openServer();
  });
  after(() => server.close());

  return async function scene(options) {
    const g = await server.government(options);
    const list = async (path) => (await g.lead.get(path)).body.items;
    return {
      g,
      restorePoint: () => restorePoint(server),
      device: (account = g.operator, extras) => createDevice(server.app, account, extras),
      answers: (wanted) => completeAnswers(g.template.items, wanted),
      begin: (tab, { premises = g.premises, ...content } = {}) =>
        tab.begin('assessment', {
          premisesId: premises.id,
          premisesName: premises.name,
          templateVersion: 1,
          type: tab.api.user().role === 'officer' ? 'followUp' : 'self',
          ...content,
        }),
      totals: async () => (await list('/api/reports')).map(({ total }) => total),
      records: () => list('/api/consulting-sessions'),
    };
  };
}

export const scoreOf = ({ content }, code = 'G14') =>
  content.answers.find(({ itemCode }) => itemCode === code)?.score;

/** Lets the clock move on, so that the next edit is the later one. */
export const later = (t) => t.mock.timers.tick(1000);

export const freezeClock = (t) => t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
