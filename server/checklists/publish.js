import { generalMaximum, templateProblems } from '../../rules/checklists/templates.js';
import { logAction } from '../admin/auditLog.js';
import { lockGovernment } from '../governments/lock.js';
import { badInput, conflict } from '../http/errors.js';
import { insertTemplate, loadCurrentTemplate } from './templates.js';

const CAUSES = {
  repeatedItemCode: 'is repeated: codes must be unique',
  retiredItemCode: 'belonged to a removed item, and a retired code is never reused',
  maxScoreNeeded: 'needs a maximum of 1 or more',
};

function explain(items, [path, problem]) {
  if (path === 'items') return `General maxima must sum to 100, not ${generalMaximum(items)}.`;
  return `The code ${items[path.split('.')[1]].code} ${CAUSES[problem]}.`;
}

export async function publishTemplate(trx, actor, { items, basedOnVersion }) {
  const { localGovId } = actor;
  await lockGovernment(trx, localGovId);
  const previous = await loadCurrentTemplate(trx, localGovId);
  if (basedOnVersion && basedOnVersion !== previous.version) {
    const message = `Version ${previous.version} was published while this one was being edited.`;
    throw conflict('staleTemplate', message, { current: previous });
  }
  const fields = templateProblems(items, previous.retiredCodes);
  const causes = Object.entries(fields).map((problem) => explain(items, problem));
  if (causes.length > 0) throw badInput(fields, causes.join(' '));
  const template = await insertTemplate(trx, { localGovId, items, previous });
  await logAction(trx, actor, 'templatePublished', template.version);
  return template;
}
