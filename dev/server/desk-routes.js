import serveStatic from '@fastify/static';
import { ROOT } from './expo.js';
import { addSampleCouple } from './sample-couple.js';

/** The page with the two phones, and what its controls call. */
export async function deskRoutes(desk, { stack, clock }) {
  const { catchers, faults } = stack;
  const pages = new Set();
  const state = () => ({
    apiUrl: stack.url,
    offsetMs: clock.offsetMs,
    fault: faults.kind,
    messages: catchers.messages.slice(-20),
  });
  const tellPages = (event, data) =>
    pages.forEach((page) => page.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`));

  function shareState() {
    tellPages('state', state());
    return state();
  }
  catchers.events.on('message', shareState);
  catchers.events.on('push', (push) => tellPages('push', push));

  await desk.register(serveStatic, { root: `${ROOT}dev`, prefix: '/dev/files/' });
  desk.get('/', (request, reply) => reply.sendFile('desk/index.html'));
  desk.get('/dev/icon.png', (request, reply) =>
    reply.sendFile('icon.png', `${ROOT}mobile-app/assets`),
  );
  desk.get('/dev/state', async () => state());
  desk.get('/dev/code', async ({ query }) => ({ code: catchers.codeSentTo(query.to) }));

  desk.get('/dev/events', (request, reply) => {
    const page = reply.hijack().raw.writeHead(200, { 'content-type': 'text/event-stream' });
    pages.add(page.on('close', () => pages.delete(page)));
    shareState();
  });

  desk.post('/dev/clock', async ({ body }) => {
    clock.offsetMs = body.offsetMs;
    return shareState();
  });

  desk.post('/dev/fault', async ({ body }) => {
    faults.set(body);
    return shareState();
  });

  desk.post('/dev/sample-couple', async ({ body }) => {
    const emails = await addSampleCouple(stack, clock, body.timeZone);
    shareState();
    return { emails };
  });
}
