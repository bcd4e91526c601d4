import { z } from 'zod';
import { pageOf } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import {
  newWishItemSchema,
  wishItemChangesSchema,
  wishItemQuery,
  wishItemSchema,
} from './schemas.js';
import { addWishItem, deleteWishItem, listWishItems, updateWishItem } from './service.js';

const params = z.object({ id: input.id });

export async function registerWishItemRoutes(app, { store }) {
  app.get('/wish-items', {
    schema: {
      summary: "The couple's wish items by `order`; with done=true, the latest tick first",
      querystring: wishItemQuery,
      response: { 200: pageOf(wishItemSchema) },
    },
    handler: ({ caller, query }) => listWishItems(store, caller, query),
  });

  app.post('/wish-items', {
    schema: {
      summary: 'Add an item to the end of the wish list',
      body: newWishItemSchema,
      response: { 201: wishItemSchema },
    },
    handler: write(201, (db, { caller, body }) => addWishItem(db, caller, body)),
  });

  app.patch('/wish-items/:id', {
    schema: {
      summary: 'Edit, move, tick or reopen an item',
      params,
      body: wishItemChangesSchema,
      response: { 200: wishItemSchema },
    },
    handler: write(200, (db, { caller, params: { id }, body }) =>
      updateWishItem(db, caller, id, body),
    ),
  });

  app.delete('/wish-items/:id', {
    schema: { summary: 'Delete an item', params, response: { 204: output.nothing } },
    handler: write(204, (db, { caller, params: { id } }) => deleteWishItem(db, caller, id)),
  });
}
