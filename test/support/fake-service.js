import Fastify from 'fastify';

/** An HTTP server that keeps each call, and answers `[status, body]` as `answer` decides. */
export async function startFakeService(answer) {
  const server = Fastify({ forceCloseConnections: true });
  const service = { calls: [], answer, close: () => server.close() };
  server.all('/*', async ({ url, body }, reply) => {
    service.calls.push({ url, body });
    const [status, payload] = await service.answer(body);
    return reply.code(status).send(payload);
  });
  service.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return service;
}

/** An `answer` for a service that accepts requests and never responds. */
export const neverAnswer = () => new Promise(() => {});
