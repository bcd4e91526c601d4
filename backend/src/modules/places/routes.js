import { TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { pageOf } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { coordinates } from '../tasks/index.js';
import { write } from '../writes/index.js';
import { deletePlace, listPlaces, savePlace } from './service.js';

export const placeSchema = output.place.extend({ id: output.id });

export async function registerPlaceRoutes(app, { store }) {
  const config = { access: 'person' };

  app.get('/places', {
    config,
    schema: {
      summary: "The caller's saved places, oldest first",
      response: { 200: pageOf(placeSchema) },
    },
    handler: ({ caller }) => listPlaces(store, caller),
  });

  app.post('/places', {
    config,
    schema: {
      summary: 'Save a place. It replaces one with the same label, in any case',
      body: coordinates.extend({ label: input.text(TEXT_RULES.title) }),
      response: { 201: placeSchema },
    },
    handler: write(201, (db, { caller, body }) => savePlace(db, caller, body)),
  });

  app.delete('/places/:id', {
    config,
    schema: {
      summary: 'Remove a saved place',
      params: z.object({ id: input.id }),
      response: { 204: output.nothing },
    },
    handler: write(204, (db, { caller, params }) => deletePlace(db, caller, params.id)),
  });
}
