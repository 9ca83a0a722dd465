// Each file in ../access/rows lists the routes of one subject. A row has:
//   route    method and path, as declared
//   allow    'operator', 'officer' (leads too) or 'admin'; or 'anyone', who needs no token.
//            With 'consultant', the premises' own consultant is tried too. A route for officers
//            alone that lacks it must refuse every consultant
//   scope    'premises': outsiders get a 404. 'author': so do colleagues.
//            'list': it is about the caller's own things, and outsiders learn nothing from it
//   prepare  (government, actor) => {url, body, headers}: a call that succeeds for that actor
import { readdir } from 'node:fs/promises';

const FOLDER = new URL('../access/rows/', import.meta.url);

const files = await Promise.all(
  (await readdir(FOLDER)).map((name) => import(new URL(name, FOLDER))),
);

export const accessRows = files.flatMap((file) => file.default);

const MEMBERS = {
  anyone: ['operator'],
  operator: ['operator'],
  officer: ['officer', 'lead'],
  admin: ['lead'],
  consultant: ['consultant'],
};

/** Which of a test government's accounts may use the route. */
export const allowedMembers = (row) => row.allow.flatMap((role) => MEMBERS[role]);

/** That account. A consultant is made on asking, and put in charge at the first premises. */
export const memberOf = (g, member) =>
  member === 'consultant' ? g.addConsultant(g.premises) : g[member];

export const sendAs = (actor, row, { url, body, headers }) =>
  actor[row.route.split(' ')[0].toLowerCase()](url, body, headers);

/** What in a reply gives away something of that government's first premises. */
export function leaksIn(reply, { premises, operator }) {
  const text = Buffer.isBuffer(reply.body) ? reply.body.toString() : JSON.stringify(reply.body);
  return [premises.id, premises.name, operator.user.id].filter((mark) => text.includes(mark));
}
