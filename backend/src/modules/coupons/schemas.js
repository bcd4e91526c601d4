import { LIMITS, REDEMPTION_STATE_BY_ACTION, TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { input, output } from '../../support/schemas.js';

const title = input.text(TEXT_RULES.title);
const price = z.int().min(1).max(LIMITS.maxCouponPrice);

export const couponChangesSchema = z.object({ title, price, emoji: input.emoji }).partial();

export const newCouponSchema = couponChangesSchema.extend({
  id: input.id.optional(),
  title,
  price,
});

export const newRedemptionSchema = z.object({
  id: input.id.optional(),
  price: price.describe(
    'The price that the caller saw. A higher one is refused, a lower one charged',
  ),
  title: title.optional().describe('The title that the caller saw. Any other is refused'),
});

export const redemptionActionSchema = z.object({
  action: z.enum(Object.keys(REDEMPTION_STATE_BY_ACTION)),
});

const offerSchema = z.object({
  id: output.id,
  coupleId: output.id,
  giverId: output.id.nullable(),
  title: z.string(),
  emoji: z.string(),
  price: z.number(),
});

export const couponSchema = offerSchema.extend({
  version: z.number().describe('Grows with every change'),
  createdAt: output.instant,
});

export const redemptionSchema = offerSchema.extend({
  couponId: output.id.nullable(),
  redeemerId: output.id,
  state: z.enum(['owed', ...Object.values(REDEMPTION_STATE_BY_ACTION)]),
  redeemedAt: output.instant,
  endedAt: output.instant.nullable(),
});

export const savedRedemptionSchema = redemptionSchema.extend({
  coinBalance: z.number().describe("The caller's balance after this write"),
});
