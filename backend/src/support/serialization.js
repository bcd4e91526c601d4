import { z } from 'zod';

/** Fastify's serializer compiler. Parsing drops every field that `schema` does not name. */
export function compileSerializer({ schema }) {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
}
