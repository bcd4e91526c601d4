import { assertCoupleAccess } from '../../support/membership.js';
import { Refusal } from '../../support/refusal.js';
import { findCaller } from './sessions.js';

/**
 * Sets `request.caller`. A route is for paired callers unless its `config.access` opens it to
 * any signed-in 'person' or to the 'public', so a forgotten setting leaves it closed.
 */
export function guardRoutes(app, { store }) {
  app.decorateRequest('caller', null);

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.access === 'public') return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(store, token));
    if (!caller) throw new Refusal(401, 'signed_out');
    request.caller = caller;
    assertCoupleAccess(request);
  });
}
