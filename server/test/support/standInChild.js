// The far end of standInProcess.cjs.
import { sendTo } from './government.js';
import { startStandIn } from './standIn.js';

const standIn = await startStandIn();
const governments = new Map();

const commands = {
  url: () => standIn.url,
  fault: standIn.fault,
  clearFaults: standIn.clearFaults,
  requests: () => standIn.requests,
  send: sendTo(standIn.app),
  async government(options) {
    const government = await standIn.government(options);
    governments.set(government.id, government);
    return government;
  },
  addOfficer: (id, account) => governments.get(id).addOfficer(account),
  addPremises: (id, profile) => governments.get(id).addPremises(profile),
};

process.on('message', async ({ id, command, args }) => {
  try {
    process.send({ id, result: JSON.stringify((await commands[command](...args)) ?? null) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => standIn.close());
process.send('ready');
