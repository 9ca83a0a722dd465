import { isTickable, itemKey, toDoList } from '../../rules/toDo/list.js';
import { withoutHelp } from '../../rules/checklists/itemTexts.js';
import { lockPremises } from '../access.js';
import { loadTemplate } from '../checklists/templates.js';
import { thingsAt } from '../consulting/things.js';
import { presentCorrections } from '../corrections/present.js';
import { conflict } from '../http/errors.js';
import { linkPhotos } from '../photos/links.js';
import { daysAgo } from '../photos/removed.js';
import { storeTick, ticksAt } from './ticks.js';

// Long enough to add a photo, or to take the tick back.
const TICKED_SHOWN_DAYS = 14;

async function latestReport(db, { lastReportId, localGovId }) {
  if (!lastReportId) return null;
  const { templateVersion, answers, ...heading } = await db
    .selectFrom('reports')
    .select(['id', 'type', 'submittedAt', 'total', 'verdict', 'templateVersion', 'answers'])
    .where('id', '=', lastReportId)
    .executeTakeFirstOrThrow();
  const { items } = await loadTemplate(db, localGovId, templateVersion);
  return { heading, id: heading.id, items: items.map(withoutHelp), answers: JSON.parse(answers) };
}

async function correctionsSince(db, premisesId, instant) {
  const rows = await db
    .selectFrom('corrections')
    .selectAll()
    .where('premisesId', '=', premisesId)
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>=', instant))
    .orderBy('openedAt')
    .orderBy('itemCode')
    .execute();
  return presentCorrections(db, rows);
}

const isListed = ({ status, withdrawn, tickedAt }) =>
  !withdrawn &&
  (status === 'open' || (status === 'ticked' && tickedAt > daysAgo(TICKED_SHOWN_DAYS)));

export async function readToDo(db, premises) {
  const report = await latestReport(db, premises);
  const keys = report?.items.map(({ code }) => itemKey(report, code)) ?? [];
  const [corrections, things, ticks] = await Promise.all([
    report ? correctionsSince(db, premises.id, report.heading.submittedAt) : [],
    thingsAt(db, premises.id),
    ticksAt(db, premises.id, keys),
  ]);
  return {
    report: report?.heading ?? null,
    ...toDoList({ report, corrections, things: things.filter(isListed), ticks }),
  };
}

/** Ticks an entry or takes that back, and returns the list as it then is. */
export async function tick(trx, user, premisesId, input) {
  const premises = await lockPremises(trx, user, premisesId);
  const current = await readToDo(trx, premises);
  const entry = current.entries.find(({ key }) => key === input.key);
  if (!entry || !isTickable(entry)) {
    const message = 'This is not on the list, or is a correction, which is marked as fixed.';
    throw conflict('notTickable', message, { current });
  }
  // Only a thing to do is shown to an officer, and so takes photos.
  const photoIds = entry.thing && input.photoIds;
  await storeTick(trx, premisesId, { ...input, photoIds });
  await linkPhotos(trx, { user, premisesId, photoIds: photoIds ?? [] });
  return readToDo(trx, premises);
}
