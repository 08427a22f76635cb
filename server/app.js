import plugin from 'fastify-plugin';
import {guardRoutes} from './access/guard.js';
import {hideFieldsInAnswers} from './access/hiddenFields.js';
import {createCipher} from './adapters/cipher.js';
import {createEvents} from './events/events.js';
import attendanceRoutes from './features/attendance/routes.js';
import authRoutes from './features/auth/routes.js';
import clockRoutes from './features/clock/routes.js';
import kioskRoutes from './features/kiosks/routes.js';
import leaveRoutes from './features/leave/routes.js';
import sickDayRoutes from './features/leave/sickDays.js';
import jobRoutes from './features/jobs/routes.js';
import joinRoutes from './features/join/routes.js';
import liveRoutes from './features/live/routes.js';
import noticeRoutes from './features/notices/routes.js';
import orgRoutes from './features/org/routes.js';
import payrollFileRoutes from './features/payrollFiles/routes.js';
import periodRoutes from './features/periods/routes.js';
import privacyRoutes from './features/privacy/routes.js';
import restoreRoutes from './features/restore/routes.js';
import scheduleRoutes from './features/schedule/routes.js';
import syncRoutes from './features/sync/routes.js';
import invitationRoutes from './features/team/invitationRoutes.js';
import teamRoutes from './features/team/routes.js';
import timesheetsRoutes from './features/timesheets/routes.js';
import webAppRoutes from './features/webApp/routes.js';
import {createHttp} from './http/createHttp.js';
import healthRoutes from './http/health.js';
import {secureTest} from './http/https.js';
import {collectRoutes, openApiRoutes} from './http/openapi.js';
import {createJobs} from './jobs.js';
import {createLog} from './log.js';
import {scheduleMail} from './mail/outbox.js';
import {createQueues} from './queues.js';
import {createWrite} from './write.js';

const FEATURES = [
  authRoutes,
  orgRoutes,
  teamRoutes,
  invitationRoutes,
  joinRoutes,
  jobRoutes,
  clockRoutes,
  kioskRoutes,
  timesheetsRoutes,
  leaveRoutes,
  sickDayRoutes,
  periodRoutes,
  payrollFileRoutes,
  scheduleRoutes,
  attendanceRoutes,
  noticeRoutes,
  liveRoutes,
  syncRoutes,
  privacyRoutes,
  // After privacy: at start, erased people must have given up their addresses first.
  restoreRoutes,
  webAppRoutes,
  healthRoutes,
  openApiRoutes,
];

/** The whole server, not yet listening. Whoever hands a part in also closes it. */
export function buildServer({
  settings,
  store,
  mailer,
  faceMatcher,
  files,
  fonts,
  readStaffList,
  socketAdapter,
  clock,
  tls,
  log = createLog(settings.LOG_LEVEL),
}) {
  const isSecure = secureTest(settings);
  const app = createHttp({settings, tls, log, clock, isSecure});

  const ctx = {settings, store, mailer, faceMatcher, files, fonts, clock, log};
  ctx.readStaffList = readStaffList;
  ctx.cipher = createCipher(settings.DATA_KEY);
  ctx.jobs = createJobs(log);
  ctx.queues = createQueues(settings);
  ctx.events = createEvents(ctx, {
    httpServer: app.server,
    socketAdapter,
    isSecure,
  });
  ctx.write = createWrite(ctx);
  app.decorate('ctx', ctx);
  scheduleMail(ctx);

  guardRoutes(app, ctx);
  hideFieldsInAnswers(app, ctx);
  collectRoutes(app);
  for (const feature of FEATURES) {
    // Fastify would otherwise search every loaded module for the name.
    app.register(plugin(feature, {name: feature.name, encapsulate: true}), {
      ctx,
    });
  }

  app.addHook('onReady', ctx.jobs.start);
  app.addHook('preClose', async () => ctx.events.dropConnections());
  app.addHook('onClose', async () => {
    await ctx.jobs.stop();
    await ctx.events.close();
  });
  return app;
}
