import { z } from 'zod';

/** Fastify's serializer compiler. Parsing drops every field that `schema` does not name. */
export function compileSerializer({ schema }) {
  // Compiled on first use, which keeps unused routes out of memory.
  let compiledSchema;
  return (response) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
}
