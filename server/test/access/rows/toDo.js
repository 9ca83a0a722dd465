import { recordSession } from '../../support/consulting.js';
import { raiseCorrection } from '../../support/corrections.js';

const THING = { id: 'filters', text: 'Soak the filters', dueOn: '2099-01-01' };

const row = (method, name, body) => ({
  route: `${method} /api/premises/:id/${name}`,
  allow: ['operator'],
  scope: 'premises',
  async prepare(g) {
    await raiseCorrection(g);
    await recordSession(g, { thingsToDo: [THING] });
    return { url: `/api/premises/${g.premises.id}/${name}`, body };
  },
});

export default [
  row('GET', 'to-do'),
  row('GET', 'news'),
  row('PUT', 'ticks', { key: 'thing:filters', ticked: true, photoIds: [] }),
];
