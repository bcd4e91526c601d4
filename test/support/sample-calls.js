import assert from 'node:assert/strict';
import { PICKUP, pointAt, startedRide } from './rides.js';

/**
 * One well-formed call by Ben for each route in the server's own reference. A new route that
 * takes a body fails here until it has a sample, so no walk over the routes can miss it.
 */
export async function sampleCalls(stack, couple) {
  const task = await startedRide(couple);
  const [notification] = (await couple.ben.get('/notifications')).items;
  const bodies = {
    'POST /auth/code': { email: 'sample@example.com' },
    'POST /auth/verify': { phone: '07400 123456', region: 'GB', code: '123456' },
    'PATCH /me': {
      nickname: 'Benji',
      gender: 'male',
      birthday: '1994-10-02',
      timeZone: 'Asia/Tokyo',
      locale: 'en-GB',
    },
    'POST /pair': { code: 'ABCDEF' },
    'POST /tasks': PICKUP,
    'PATCH /tasks/{id}': {
      action: 'arrive',
      at: task.startedAt,
      version: task.version,
      recorderId: task.id,
      isRain: true,
      timeZone: 'UTC',
      reason: '',
    },
    'PUT /tasks/{id}/seen': { version: 1, at: task.startedAt },
    'POST /routes/{taskId}/points': { points: [pointAt(0, 45), pointAt(1, 45.01)] },
    'PATCH /notifications': { ids: [notification.id], mark: 'read' },
    'POST /notify': { userId: couple.ana.id, payload: { kind: 'outside', taskId: task.id } },
    'PUT /push-token': { token: 'a-token', platform: 'ios' },
  };

  const calls = Object.entries(stack.app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, { requestBody }]) => {
      const method = verb.toUpperCase();
      const route = `${method} ${path}`;
      assert.equal(route in bodies, Boolean(requestBody), `${route} needs a sample body`);
      const url = path.replace(
        /\{\w+\}/,
        path.startsWith('/notifications') ? notification.id : task.id,
      );
      return { route, method, url, body: bodies[route] };
    }),
  );
  const isSignOut = ({ route }) => route === 'POST /auth/sign-out';
  return calls.sort((a, b) => isSignOut(a) - isSignOut(b));
}
