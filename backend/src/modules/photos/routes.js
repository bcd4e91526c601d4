import { LIMITS } from '@kissmile/core';
import { z } from 'zod';
import { input, output } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';
import { findPhoto, savePhoto } from './service.js';

const params = z.object({ id: input.id });
const binaryBody = z
  .instanceof(Buffer, { error: encodeProblem('required') })
  .meta({ type: 'string', format: 'binary' });

export async function registerPhotoRoutes(app, { store, limits }) {
  // Within this plugin, every body is raw bytes. The decoder detects the format, not Content-Type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);

  app.put('/photos/:id', {
    bodyLimit: LIMITS.photoBytes,
    schema: {
      summary: 'Upload a photo, to be named as `photoId` of a shopping request within a day',
      consumes: ['image/jpeg', 'image/png', 'image/webp'],
      params,
      body: binaryBody,
      response: { 204: output.nothing },
    },
    async handler({ caller, params: { id }, body }, reply) {
      await savePhoto(store, limits, caller, id, body);
      return reply.code(204).send(null);
    },
  });

  app.get('/photos/:id', {
    schema: {
      summary: "One of the couple's photos",
      produces: ['image/jpeg'],
      params,
      response: { 200: binaryBody },
    },
    async handler({ caller, params: { id } }, reply) {
      const { jpeg } = await findPhoto(store, caller, id);
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
