import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { output } from '../../support/schemas.js';

/** Builds the OpenAPI document from the schemas of the routes registered after this call. */
export function describeRoutes(app) {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Kissmile',
        version: '1',
        description:
          'A signed-in write may carry an `Idempotency-Key` header, which makes a repeat answer as the first call did, and an `X-Couple-Id` header, which keeps it out of any other couple.',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...context }) =>
      jsonSchemaTransform({
        ...context,
        schema: {
          ...schema,
          security: context.route.config?.access === 'public' ? [] : [{ token: [] }],
          response: { ...schema?.response, default: output.refusal },
        },
      }),
  });
}

export async function statusRoutes(app, { store }) {
  const config = { access: 'public' };

  app.get('/health', {
    config,
    schema: {
      summary: 'Check that the database answers',
      response: { 200: z.object({ ok: z.boolean() }) },
    },
    async handler() {
      await store.ping();
      return { ok: true };
    },
  });

  app.get('/openapi.json', {
    config,
    schema: { summary: 'This reference' },
    handler: async () => app.swagger(),
  });
}
