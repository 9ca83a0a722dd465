import fastifyJwt from '@fastify/jwt';
import Fastify from 'fastify';
import { authenticate } from './accounts/authenticate.js';
import accounts from './accounts/routes.js';
import { loadTokenSecret } from './accounts/signIns.js';
import adminAccounts from './admin/accountRoutes.js';
import appointments from './appointments/routes.js';
import assessments from './assessments/routes.js';
import { lastRestoreOf } from './backup/restores.js';
import backup from './backup/routes.js';
import chasing from './chasing/routes.js';
import checklists from './checklists/routes.js';
import consulting from './consulting/routes.js';
import corrections from './corrections/routes.js';
import dashboard from './dashboard/routes.js';
import { watchDisk } from './db/room.js';
import deliveries from './deliveries/routes.js';
import designationRequests from './designation/requestRoutes.js';
import designation from './designation/routes.js';
import enrolments from './enrolments/routes.js';
import exportRoutes from './exports/routes.js';
import governments from './governments/routes.js';
import history from './history/routes.js';
import { boundBodies, USUAL_BODY_LIMIT } from './http/bodies.js';
import { replyWithError } from './http/errorReplies.js';
import health from './http/health.js';
import { describeApi } from './http/openApi.js';
import { limitRates } from './http/rateLimits.js';
import { nullable, object, requireReplySchemas, text } from './http/replies.js';
import { securityHeaders } from './http/securityHeaders.js';
import { acceptJson, validatorCompiler } from './http/validation.js';
import webApp, { WEB_BUILD } from './http/webApp.js';
import { limitWrites } from './http/writeLimits.js';
import letters from './letters/routes.js';
import imports from './imports/routes.js';
import live from './live/routes.js';
import { addLiveSignals } from './live/signals.js';
import photos from './photos/routes.js';
import premisesAdmin from './premises/adminRoutes.js';
import register from './premises/registerRoutes.js';
import premises from './premises/routes.js';
import reports from './reports/routes.js';
import toDo from './toDo/routes.js';
import visits from './visits/routes.js';
import summary from './summary/routes.js';
import voids from './voids/routes.js';

const SUBJECTS = [
  health,
  accounts,
  backup,
  adminAccounts,
  letters,
  governments,
  checklists,
  premises,
  premisesAdmin,
  register,
  imports,
  exportRoutes,
  designation,
  designationRequests,
  chasing,
  assessments,
  reports,
  dashboard,
  summary,
  corrections,
  consulting,
  enrolments,
  history,
  toDo,
  voids,
  appointments,
  visits,
  photos,
  deliveries,
  live,
];

const REQUEST_TIMEOUT_MS = 300_000;
// Longer than Caddy's two minutes, or it would send requests down connections that are closing.
const KEEP_ALIVE_MS = 150_000;

async function api(app, { sentryDsn = null }) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onRequest', authenticate);
  limitWrites(app);
  boundBodies(app);
  requireReplySchemas(app);
  await describeApi(app);
  const schema = { reply: object({ sentryDsn: nullable(text) }) };
  app.get('/api/app-settings', { config: { public: true }, schema }, async () => ({ sentryDsn }));
  for (const subject of SUBJECTS) app.register(subject);
}

/** The whole server, on an open database, not yet listening. */
export async function buildApp({ db, databaseUrl, webRoot = WEB_BUILD, ...settings }) {
  const app = Fastify({
    logger: settings.logger,
    trustProxy: settings.trustProxy ?? 'loopback',
    bodyLimit: USUAL_BODY_LIMIT,
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
  });
  app.decorate('db', db);
  app.decorate('disk', watchDisk(db, databaseUrl ? undefined : settings.dataDir));
  app.decorate('nightlyBackup', { failed: false });
  // A restore is refused while a server runs.
  app.decorate('lastRestore', await lastRestoreOf(db));
  app.decorateRequest('signInId', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  acceptJson(app);
  app.addHook('onRequest', securityHeaders(settings.sentryDsn));
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('x-server-time', Date.now());
    if (app.lastRestore) reply.header('x-restore-id', app.lastRestore.id);
    done();
  });
  await addLiveSignals(app, databaseUrl);
  await limitRates(app);
  app.register(fastifyJwt, { secret: await loadTokenSecret(db), verify: { cache: 10_000 } });
  app.register(api, { sentryDsn: settings.sentryDsn });
  app.register(webApp, { root: webRoot });
  return app;
}
