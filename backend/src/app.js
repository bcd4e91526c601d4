import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { LIMITS } from '@kissmile/core';
import Fastify from 'fastify';
import helmet from 'helmet';
import { runJobs } from './jobs.js';
import { registerAccountDeletionRoutes } from './modules/account-deletion/index.js';
import { guardRoutes, registerAuthRoutes } from './modules/auth/index.js';
import { registerCardRoutes } from './modules/cards/index.js';
import { registerCouponRoutes } from './modules/coupons/index.js';
import { registerCycleRoutes } from './modules/cycles/index.js';
import { registerEventRoutes } from './modules/events/index.js';
import { registerExportRoutes } from './modules/export/index.js';
import { registerItemCategoryRoutes } from './modules/item-categories/index.js';
import { liveRoutes } from './modules/live/index.js';
import { registerNotificationRoutes } from './modules/notifications/index.js';
import { registerPairingRoutes } from './modules/pairing/index.js';
import { registerPhotoRoutes } from './modules/photos/index.js';
import { registerPlaceRoutes } from './modules/places/index.js';
import { registerProfileRoutes } from './modules/profile/index.js';
import { registerRecapRoutes } from './modules/recap/index.js';
import { registerRewardRoutes } from './modules/rewards/index.js';
import { routePointRoutes } from './modules/route-points/index.js';
import { describeRoutes, statusRoutes } from './modules/status/index.js';
import { taskRoutes } from './modules/tasks/index.js';
import { registerThemeRoutes } from './modules/theme/index.js';
import { registerWishItemRoutes } from './modules/wish-items/index.js';
import { sendErrorResponse, describeError } from './support/errors.js';
import { createRateLimits } from './support/rate-limits.js';
import { Refusal } from './support/refusal.js';
import { RequestLogController } from './support/request-log.js';
import { compileSerializer } from './support/serialization.js';
import { compileValidator } from './support/validation.js';

const ROUTES = [
  statusRoutes,
  registerAuthRoutes,
  registerProfileRoutes,
  registerPairingRoutes,
  registerThemeRoutes,
  taskRoutes,
  routePointRoutes,
  registerPlaceRoutes,
  registerPhotoRoutes,
  registerWishItemRoutes,
  registerItemCategoryRoutes,
  registerCardRoutes,
  registerEventRoutes,
  registerCycleRoutes,
  registerRewardRoutes,
  registerCouponRoutes,
  registerRecapRoutes,
  registerNotificationRoutes,
  registerExportRoutes,
  registerAccountDeletionRoutes,
  liveRoutes,
];

/**
 * Builds the API from what it is handed. `sms` and `push` are null where none is set up.
 * Closing the app closes the store.
 */
export function buildApp({ settings, store, mail, sms, push }) {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendErrorResponse,
    logController: new RequestLogController(),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        err: describeError,
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      },
    },
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'no_such_route');
  });
  app.decorate('store', store);

  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  app.register(cors, { origin: settings.CORS_ORIGIN ?? false, methods: '*', maxAge: 7200 });
  app.register(websocket, { options: { maxPayload: 1024 } });
  describeRoutes(app);

  const tools = { store, mail, sms, limits: createRateLimits(store, settings) };
  app.register(async (api) => {
    guardRoutes(api, tools);
    for (const routes of ROUTES) api.register(routes, tools);
  });

  app.addHook('onReady', () => runJobs({ store, push, log: app.log }));
  app.addHook('onClose', () => store.close());
  return app;
}
