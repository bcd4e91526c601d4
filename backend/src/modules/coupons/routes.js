import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import { getBalance } from '../rewards/index.js';
import { endRedemption, listRedemptions, redeemCoupon } from './redemptions.js';
import {
  couponChangesSchema,
  couponSchema,
  newCouponSchema,
  newRedemptionSchema,
  redemptionActionSchema,
  redemptionSchema,
  savedRedemptionSchema,
} from './schemas.js';
import { createCoupon, deleteCoupon, listCoupons, updateCoupon } from './service.js';

const params = z.object({ id: input.id });

export async function registerCouponRoutes(app, { store }) {
  app.get('/coupons', {
    schema: {
      summary: 'The coupons that both partners offer, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(couponSchema) },
    },
    handler: ({ caller, query }) => listCoupons(store, caller, query),
  });

  app.post('/coupons', {
    schema: { summary: 'Offer a coupon', body: newCouponSchema, response: { 201: couponSchema } },
    handler: write(201, (db, { caller, body }) => createCoupon(db, caller, body)),
  });

  app.patch('/coupons/:id', {
    schema: {
      summary: "Change one of the caller's coupons",
      params,
      body: couponChangesSchema,
      response: { 200: couponSchema },
    },
    handler: write(200, (db, { caller, params: { id }, body }) =>
      updateCoupon(db, caller, id, body),
    ),
  });

  app.delete('/coupons/:id', {
    schema: {
      summary: "Withdraw one of the caller's coupons. What is owed stays owed",
      params,
      response: { 204: output.nothing },
    },
    handler: write(204, (db, { caller, params: { id } }) => deleteCoupon(db, caller, id)),
  });

  app.post('/coupons/:id/redemptions', {
    schema: {
      summary: "Spend coins on one of the partner's coupons",
      params,
      body: newRedemptionSchema,
      response: { 201: savedRedemptionSchema },
    },
    handler: write(201, async (db, { caller, params: { id }, body }) => ({
      ...(await redeemCoupon(db, caller, id, body)),
      coinBalance: await getBalance(db, caller.id),
    })),
  });

  app.get('/redemptions', {
    schema: {
      summary: "The couple's redemptions, newest first",
      querystring: pageQuery.extend({ status: z.enum(['all', 'owed']).default('all') }),
      response: { 200: pageOf(redemptionSchema) },
    },
    handler: ({ caller, query }) => listRedemptions(store, caller, query),
  });

  app.patch('/redemptions/:id', {
    schema: {
      summary: 'As either partner, mark an owed redemption as given, or cancel it for a refund',
      params,
      body: redemptionActionSchema,
      response: { 200: savedRedemptionSchema },
    },
    handler: write(200, async (db, { caller, params: { id }, body }) => ({
      ...(await endRedemption(db, caller, id, body.action)),
      coinBalance: await getBalance(db, caller.id),
    })),
  });
}
