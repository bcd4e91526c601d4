import { LogController } from 'fastify';

/** Logs one line for each request, when it ends, where Fastify's default is two. */
export class RequestLogController extends LogController {
  incomingRequest(request) {
    request.log.debug({ req: request }, 'incoming request');
  }

  requestCompleted(error, request, reply) {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}
