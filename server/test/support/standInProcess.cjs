// The stand-in in a process of its own, for Jest, whose React Native presets cannot load the server.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const { asActor } = require('./actor.cjs');

/** As `startStandIn`, without `app` and `db`. Every method is async, `requests()` too. */
async function startStandInProcess() {
  const child = fork(require.resolve('./standInChild.js'), {
    execArgv: [],
    serialization: 'advanced',
  });
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child, 'message'), exited]);
  if (greeting !== 'ready') throw new Error('The stand-in did not start.');

  const waiting = [];
  child.on('message', ({ id, result, error }) =>
    // Parsed again here, so that it is made of this realm's objects and compares as equal.
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(JSON.parse(result)),
  );
  const ask = (command, ...args) =>
    new Promise((resolve, reject) => {
      child.send({ id: waiting.push({ resolve, reject }) - 1, command, args });
    });
  const actor = (account) => asActor(account, (call) => ask('send', call));
  const withOperator = (made) => ({ ...made, operator: actor(made.operator) });

  return {
    url: await ask('url'),
    anonymous: actor({}),
    fault: (kind, options) => ask('fault', kind, options),
    clearFaults: () => ask('clearFaults'),
    requests: () => ask('requests'),
    async government(options) {
      const made = await ask('government', options);
      return {
        ...withOperator(made),
        lead: actor(made.lead),
        officer: actor(made.officer),
        addOfficer: (account) => ask('addOfficer', made.id, account).then(actor),
        addPremises: (profile) => ask('addPremises', made.id, profile).then(withOperator),
      };
    },
    async close() {
      child.disconnect();
      await exited;
    },
  };
}

module.exports = { startStandInProcess };
