import { CATEGORIES } from '@kissmile/core';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { listItemCategories } from './service.js';

export const itemCategorySchema = z.object({
  itemKey: z.string().describe("The item's text in NFKC and lower case, with single spaces"),
  category: z.enum(CATEGORIES),
});

export async function registerItemCategoryRoutes(app, { store }) {
  app.get('/item-categories', {
    schema: {
      summary: 'The category that the couple last chose for each item, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(itemCategorySchema) },
    },
    handler: ({ caller, query }) => listItemCategories(store, caller, query),
  });
}
