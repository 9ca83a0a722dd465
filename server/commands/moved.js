// After a move to PostgreSQL, a start without DATABASE_URL must not serve the old SQLite file.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const markerOf = ({ database }) => `${database.file}.moved`;

export function markMoved(settings, place) {
  if (existsSync(settings.database.file)) writeFileSync(markerOf(settings), `${place}\n`);
}

export function refuseIfMoved(settings) {
  const marker = markerOf(settings);
  if (settings.database.url || !existsSync(marker)) return;
  throw new Error(
    `This database was moved to ${readFileSync(marker, 'utf8').trim()}: set DATABASE_URL. ` +
      `To go back to SQLite, which has none of the work done since the move, delete ${marker}.`,
  );
}
