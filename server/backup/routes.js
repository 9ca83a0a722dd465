import { serverStatusReply as reply } from './replies.js';
import { lastBackupAt } from './restores.js';

const OLD_AFTER_MS = 36 * 3_600_000;

export default async function backupRoutes(app) {
  app.get(
    '/api/admin/server',
    { config: { role: 'admin' }, schema: { reply } },
    async ({ user }) => {
      const takenAt = await lastBackupAt(app.db);
      const { createdAt } = await app.db
        .selectFrom('governments')
        .select('createdAt')
        .where('id', '=', user.localGovId)
        .executeTakeFirstOrThrow();
      return {
        lastBackupAt: takenAt,
        backupIsOld: Date.now() - Date.parse(takenAt ?? createdAt) > OLD_AFTER_MS,
        backupFailed: app.nightlyBackup.failed,
        disk: await app.disk.state(),
        lastRestore: app.lastRestore,
      };
    },
  );
}
